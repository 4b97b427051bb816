FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --ignore-scripts

FROM node:22-slim
RUN --mount=from=build,source=/source,target=/source \
  npm install --global /source/photographer-business-manager-*.tgz \
  && npm cache clean --force \
  && install -d -m 700 -o node -g node /data /backups
USER node
WORKDIR /backups
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data /backups
EXPOSE 4300
ENTRYPOINT ["photographer-business-manager"]
