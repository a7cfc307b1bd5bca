require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const path = require('node:path');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// Device data, test output and hidden directories change often and contain no source.
config.resolver.blockList = [
  config.resolver.blockList,
  ...[path.join('dev', '.data'), 'test-results', 'screenshots', '.'].map(
    (prefix) => new RegExp(`^${escapeRegExp(repositoryRoot + path.sep + prefix)}`),
  ),
].flat();

config.server.enhanceMiddleware = (metroMiddleware) => {
  const { createDevServer } = require('./server/createDevServer');
  const {
    isModelInstalled,
    MISSING_RUSSIAN_MODEL_NOTICE,
  } = require('./server/recognition/startTesseractWorker');
  if (!isModelInstalled('ru')) console.warn(MISSING_RUSSIAN_MODEL_NOTICE);

  const devServer = createDevServer();
  return (request, response, next) =>
    (request.url.startsWith('/devices/') ? devServer : metroMiddleware)(request, response, next);
};

module.exports = config;
