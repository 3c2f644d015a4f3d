/** Serves the browser preview with Metro. Its only alias is react-native to react-native-web. */
const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const Metro = require('metro');
const phoneConfig = require('../metro.config');

const HOST = '127.0.0.1';
const port = Number(process.env.PREVIEW_PORT ?? 8100);
const apiPort = process.env.API_PORT ?? '8000';

const config = mergeConfig(phoneConfig, {
  watchFolders: [phoneConfig.projectRoot],
  server: { port },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});

function serveIndexPage(request, response, next) {
  if (request.url.split('?')[0] !== '/') {
    next();
    return;
  }
  const html = fs.readFileSync(path.join(__dirname, 'index.html'), 'utf8');
  response.setHeader('Content-Type', 'text/html');
  response.end(html.replace('API_PORT', apiPort));
}

Metro.runServer(config, {
  host: HOST,
  unstable_extraMiddleware: [serveIndexPage],
}).then(() => {
  console.log(`Preview: http://${HOST}:${port} (logins: dev/accounts.json)`);
});
