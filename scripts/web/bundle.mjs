// Metro bundles the phone apps. For the web it keeps every unused export and puts all that lazy screens share
// in one chunk, which together exceed the first load's budget. So the web app is bundled by Vite.
import { minify as terser } from 'terser';
import { build, transformWithEsbuild } from 'vite';
import { filesUnder, fromRoot } from '../paths.mjs';
import { iconsIn } from './fonts.mjs';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const sourceFolders = ['app/src', 'core/src'].map((folder) => fromRoot(folder));

/** React Native libraries publish JSX in `.js` files. */
const jsxInLibraries = {
  name: 'jsx-in-libraries',
  enforce: 'pre',
  transform: {
    filter: { id: /node_modules\/[^/]*(expo|react-native)[^?]*\.js$/, code: /<\/|\/>/ },
    handler: (code, id) => transformWithEsbuild(code, id, { loader: 'jsx', jsx: 'automatic' }),
  },
};

/** Pickers would bring icon fonts; we hand them our own icons. */
const withoutLibraryIcons = {
  name: 'without-library-icons',
  enforce: 'pre',
  resolveId: {
    filter: { id: /vector-icons/ },
    handler: (_name, importer) => (/react-native-paper/.test(importer) ? '\0no-icons' : undefined),
  },
  load: { filter: { id: /^\0no-icons$/ }, handler: () => 'export default undefined' },
};

/** The names of all icons weigh 11 kB gzipped, and the font holds only those that the source quotes. */
const onlyIconsInUse = {
  name: 'only-icons-in-use',
  enforce: 'pre',
  load: {
    filter: { id: /glyphmaps\/Ionicons\.json$/ },
    handler: async () => JSON.stringify(await iconsIn(sourceFolders.flatMap((folder) => filesUnder(folder)))),
  },
};

/** Parts of libraries that a browser never runs, and the exports that stand in for them. */
const unusedParts = {
  // Every browser has XMLHttpRequest, which axios prefers.
  'axios/lib/adapters/fetch.js': 'export const getFetch = () => false, isFetchAdapter = () => false;',
  // Only the server describes its API.
  'zod/v4/core/to-json-schema.js': `const nothing = () => {};
    export { nothing as createToJSONSchemaMethod, nothing as createStandardJSONSchemaMethod, nothing as finalize,
      nothing as extractDefs, nothing as handleUnrepresentable, nothing as initializeContext, nothing as processSchema };`,
};

const withoutUnusedParts = {
  name: 'without-unused-parts',
  enforce: 'pre',
  load: {
    filter: { id: Object.keys(unusedParts).map((file) => `**/node_modules/${file}`) },
    handler: (id) => unusedParts[id.split('node_modules/').at(-1)],
  },
};

/** Zod ties each schema to the code that describes it. */
const withoutSchemaDescribers = {
  name: 'without-schema-describers',
  transform: {
    filter: { id: /zod\/v4\/classic\/schemas\.js$/ },
    handler: (code) => code.replace(/^ *inst\._zod\.processJSONSchema = .*\);$/gm, ''),
  },
};

/** A `require` of the whole of React Native would put all of it in the first load. */
const onlyPartsRequired = {
  name: 'only-parts-required',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native(-web)?$/ },
    handler: (_name, importer) =>
      importer?.includes('@shopify/flash-list') ? fromRoot('scripts/web/listParts.js') : undefined,
  },
};

/** Gains 4% on esbuild, but is slow, so only the script that a page starts with gets it. */
const smallerEntry = {
  name: 'smaller-entry',
  renderChunk: {
    order: 'post',
    handler: async (code, { isEntry }) => (isEntry ? (await terser(code, { module: true })).code : null),
  },
};

/** Writes a page's scripts and public files. Returns the HTML that starts it, and the source files in it. */
export async function writeBundle(outDir, { minify }, { entry, base, platforms, publicDir, plugins }) {
  // Vite would follow a test runner's setting, and bundle React's slow development build.
  process.env.NODE_ENV = 'production';
  const { output } = await build({
    configFile: false,
    envFile: false,
    root: fromRoot('app'),
    base,
    publicDir,
    logLevel: 'warn',
    plugins: [
      jsxInLibraries,
      withoutLibraryIcons,
      withoutUnusedParts,
      withoutSchemaDescribers,
      onlyPartsRequired,
      onlyIconsInUse,
      minify && smallerEntry,
      ...plugins,
    ],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.EXPO_OS': '"web"' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: [
        ...platforms.flatMap((platform) => extensions.map((extension) => `.${platform}${extension}`)),
        ...extensions,
        '.json',
      ],
    },
    // Libraries publish TypeScript whose own tsconfig cannot be resolved.
    esbuild: { jsx: 'automatic', jsxDev: false, tsconfigRaw: '{}' },
    build: {
      outDir,
      emptyOutDir: true,
      minify,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      assetsInlineLimit: 0,
      modulePreload: { polyfill: false },
      commonjsOptions: { transformMixedEsModules: true, extensions: ['.js', '.cjs', '.ts', '.tsx'] },
      rollupOptions: {
        input: fromRoot(entry),
        // That TypeScript also re-exports types as if they were values.
        shimMissingExports: true,
        onwarn: (warning, warn) => warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
        output: {
          hashCharacters: 'hex',
          entryFileNames: 'assets/[name]-[hash:16].js',
          chunkFileNames: 'assets/[name]-[hash:16].js',
          assetFileNames: 'assets/[name]-[hash:16][extname]',
        },
      },
    },
  });
  return {
    script: `<script type="module" src="${base}${output.find(({ isEntry }) => isEntry).fileName}"></script>`,
    sources: output
      .flatMap(({ moduleIds = [] }) => moduleIds)
      .filter((id) => sourceFolders.some((folder) => id.startsWith(folder))),
  };
}
