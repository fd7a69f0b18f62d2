import { existsSync, readdirSync, readFileSync } from 'node:fs';
import escape from 'escape-html';
import { fromRoot } from '../paths.mjs';

/** Shown by app/public/index.html until the app starts. It needs no script, since that is what may have failed. */
export function notLoadedMessage() {
  const parts = readdirSync(fromRoot('core/src/locales')).flatMap((language) => {
    const file = fromRoot('core/src/locales', language, 'common.json');
    const { notLoaded, retry } = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
    if (!notLoaded || !retry) return [];
    return `<section lang="${language}"><p>${escape(notLoaded)}</p><a href="">${escape(retry)}</a></section>`;
  });
  return `<div id="not-loaded">${parts.join('')}</div>`;
}
