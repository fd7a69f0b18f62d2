// The web app starts with only the words that Sign in, Home and the report form name. The others come along with
// the first code that is fetched later.
import { readFile } from 'node:fs/promises';
import { fromRoot } from '../paths.mjs';

/** Fetched apart, so that Home does not wait for it, but part of Home all the same. */
const INSIGHT = fromRoot('app/src/components/Charts/FirstInsight.tsx');
const NAMES_CATALOGUE = /\b(?:useText|translator|phrase|wordsOf|hasText)\(\s*'(\w+)'/g;
const LISTS_CATALOGUE = /^export \{ default as (\w+) \} from '\.\/(.+)';$/gm;

const isOurs = (id) => !id.includes('node_modules') && id.startsWith(fromRoot());

/** The source files of the first load. */
async function firstSources(bundler, entry) {
  const found = new Set([entry, INSIGHT]);
  for (const id of found) {
    const { importedIds } = await bundler.load({ id, resolveDependencies: true });
    importedIds.filter(isOurs).forEach((imported) => found.add(imported));
  }
  return [...found];
}

async function cataloguesNamedIn(sources) {
  const code = await Promise.all(sources.map((file) => readFile(file, 'utf8')));
  return new Set([...code.join('').matchAll(NAMES_CATALOGUE)].map(([, name]) => name));
}

/** Puts each language's catalogues in two chunks, and a loader in their place. `sources` resolves after the build. */
export function firstLoad(entry) {
  let sources;
  const plugin = {
    name: 'first-load',
    enforce: 'pre',
    resolveId: {
      filter: { id: [/^\.\/words$/, /^\0words\//] },
      handler(name, importer) {
        if (name.startsWith('\0')) return name;
        const language = /core\/src\/locales\/([\w-]+)\/index\.ts$/.exec(importer)?.[1];
        return language && `\0words/${language}/loader`;
      },
    },
    load: {
      filter: { id: /^\0words\// },
      async handler(id) {
        const [, language, part] = id.split('/');
        if (part === 'loader') {
          const fetching = (name) => `import(${JSON.stringify(`\0words/${language}/${name}`)})`;
          return `export const load = (all) => [${fetching('words')}, all ? ${fetching('moreWords')} : {}];`;
        }
        const first = await cataloguesNamedIn(await (sources ??= firstSources(this, entry)));
        const list = await readFile(fromRoot('core/src/locales', language, 'words.ts'), 'utf8');
        return [...list.matchAll(LISTS_CATALOGUE)]
          .filter(([, name]) => first.has(name) === (part === 'words'))
          .map(([, name, file]) => {
            const path = fromRoot('core/src/locales', language, file);
            return `export { default as ${name} } from ${JSON.stringify(path)};`;
          })
          .join('\n');
      },
    },
    transform: {
      filter: { id: /app\/src\/.*\.tsx?$/, code: /import\('/ },
      handler: (code) =>
        code.replace(/import\('(?![^']*\/FirstInsight')[^']+'\)/g, 'withAllWords($&)') +
        `\nimport { withAllWords } from '@incident/core/text/translate';`,
    },
  };
  return { plugin, sources: () => sources };
}
