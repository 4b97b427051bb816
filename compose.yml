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
      PUBLIC_URL: ${PUBLIC_URL:-http://127.0.0.1:4300}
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
  database:
