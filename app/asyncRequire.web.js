// What `import()` runs on the web. Expo puts the code that lazy screens share in one chunk and loads it up
// front. scripts/build-web.mjs takes it off the page, and it is fetched here when first needed.
const expoAsyncRequire = require('expo/internal/async-require-module');

async function asyncRequire(...request) {
  const shared = document.querySelector('meta[name=shared-chunk]');
  if (shared) await globalThis.__loadBundleAsync(shared.content);
  return expoAsyncRequire(...request);
}

module.exports = Object.assign(asyncRequire, expoAsyncRequire);
