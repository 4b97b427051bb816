FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm run build

FROM node:22-slim
WORKDIR /opt/studio
COPY package.json package-lock.json ./
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force
COPY --from=build /source/dist dist
RUN ln -s /opt/studio/dist/cli.js /usr/local/bin/photographer-business-manager \
  && install -d -m 700 -o node -g node /data /backups
USER node
WORKDIR /backups
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data /backups
EXPOSE 4300
ENTRYPOINT ["photographer-business-manager"]
