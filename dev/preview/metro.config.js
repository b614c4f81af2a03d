const fs = require('node:fs/promises');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const projectRoot = path.resolve(__dirname, '../..');

function readProjectFile(relativePath) {
  return fs.readFile(path.join(projectRoot, relativePath));
}

async function compileStylesheet() {
  const source = await readProjectFile('global.css');
  const result = await postcss([tailwindcss()]).process(source, {
    from: path.join(projectRoot, 'global.css'),
  });
  return result.css;
}

const routes = {
  '/': { contentType: 'text/html', getBody: () => readProjectFile('dev/preview/index.html') },
  '/preview.css': { contentType: 'text/css', getBody: compileStylesheet },
  '/BarlowCondensed-Bold.ttf': {
    contentType: 'font/ttf',
    getBody: () => readProjectFile('src/assets/fonts/BarlowCondensed-Bold.ttf'),
  },
};

// Only the platform itself is mapped to react-native-web: no library, and none of the app's modules.
module.exports = mergeConfig(getDefaultConfig(projectRoot), {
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
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  server: {
    enhanceMiddleware: middleware => (request, response, next) => {
      const route = routes[request.url.split('?')[0]];
      if (!route) return middleware(request, response, next);
      route
        .getBody()
        .then(body => response.setHeader('Content-Type', route.contentType).end(body), next);
    },
  },
});
