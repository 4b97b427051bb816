services:
  app:
    build: .
    # Otherwise `up` after an update would start the image that is already there.
    pull_policy: build
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 4300
      DATA_DIR: /data
      # With a DOMAIN, links start with it and Caddy stands in front.
      PUBLIC_URL: ${DOMAIN:+https://}${DOMAIN:-${PUBLIC_URL:-http://127.0.0.1:4300}}
      TRUST_PROXY: ${TRUST_PROXY:-${DOMAIN:+1}}
      DATABASE_URL: postgres://studio@db/studio
      PGPASSWORD: ${POSTGRES_PASSWORD}
    ports:
      - 127.0.0.1:4300:4300
    volumes:
      - files:/data
      - backups:/backups
    depends_on:
      db:
        condition: service_healthy
  https:
    image: caddy:2
    # One with a DOMAIN, and none without.
    scale: 0${DOMAIN:+1}
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:-}
      BACKEND: app:4300
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
  db:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: studio
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username studio
      interval: 5s
      retries: 12
    volumes:
      - database:/var/lib/postgresql/data
volumes:
  files:
  backups:
  certificates:
  database:
