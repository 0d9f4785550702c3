const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const tsx = require("tsx/cjs/api");

const { handlePreviewRequest } = tsx.require("./server/middleware.ts", __filename);
const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePreviewRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, "global.css"),
  configPath: path.join(repositoryRoot, "tailwind.config.js"),
  disableTypeScriptGeneration: true,
});
