import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { parseAst, transformWithEsbuild } from 'vite';
import { fromRoot } from './support/server';

type Node = { type?: string; [part: string]: unknown };
type Property = { key?: { name?: string; value?: string }; value: Node };

const sources = ['app/src', 'core/src', 'server/src'].flatMap((folder) =>
  readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.d)\.tsx?$/.test(file))
    .map((file) => path.join(folder, file)),
);

function* objectsIn(node: unknown): Generator<Map<string, Node>> {
  if (typeof node !== 'object' || node === null) return;
  if ((node as Node).type === 'ObjectExpression') {
    const properties = (node as { properties: Property[] }).properties;
    yield new Map(properties.map(({ key, value }) => [String(key?.name ?? key?.value), value]));
  }
  for (const child of Object.values(node)) yield* objectsIn(child);
}

/** Read from the source, so that tables inside screens and unexported ones are covered too. */
async function allObjects() {
  const found = [];
  for (const file of sources) {
    const { code } = await transformWithEsbuild(readFileSync(fromRoot(file), 'utf8'), file);
    for (const object of objectsIn(parseAst(code))) found.push({ file, object });
  }
  return found;
}

const objects = await allObjects();
const wording = (node: Node | undefined) => (typeof node?.value === 'string' ? node.value : undefined);
const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort().join();

test('every phrase has both languages, with the same placeholders', () => {
  const phrases = objects
    .map(({ file, object }) => ({ file, en: wording(object.get('en')), nl: wording(object.get('nl')) }))
    .filter(({ en, nl }) => en || nl);
  expect(phrases.length).toBeGreaterThan(200);
  expect(
    phrases.filter(({ en, nl }) => !en?.trim() || !nl?.trim() || placeholders(en) !== placeholders(nl)),
  ).toEqual([]);
});

test('every singular has its plural', () => {
  const lonely = objects.flatMap(({ file, object }) =>
    [...object.keys()]
      .filter((key) => key.endsWith('_one') && !object.has(key.replace(/_one$/, '_other')))
      .map((key) => `${file}: ${key}`),
  );
  expect(lonely).toEqual([]);
});
