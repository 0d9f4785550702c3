const path = require("node:path");
const tsx = require("tsx/cjs/api");
const { createMetroConfig } = require("../metro.base");

const { handlePreviewRequest } = tsx.require("./server/middleware.ts", __filename);
const config = createMetroConfig(__dirname);
const enhanceWithNativeWind = config.server.enhanceMiddleware;

config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = (...parameters) => {
  const middleware = enhanceWithNativeWind(...parameters);
  return (request, response, next) =>
    handlePreviewRequest(request, response, () => middleware(request, response, next));
};

module.exports = config;
