import type { Summary } from '@incident/core/sharing/summary';
import { languages, type Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import escape from 'escape-html';
import { colours } from '../../foundation/documents/colours';

/** What a link shows. It is fixed when the link is made, so later edits reach no outsider unseen. */
export interface SharedPage extends Summary {
  validity: string;
}

/** The page runs and loads nothing, and its address, which is the secret, is neither stored nor passed on. */
export const pageHeaders = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

const style = `
body { margin: 0; padding: 16px; background: ${colours.shade}; color: ${colours.body}; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
main { max-width: 40rem; margin: 0 auto; padding: 20px; border-radius: 16px; background: white }
h1 { margin: 0; color: ${colours.title}; font-size: 1.4rem; line-height: 1.25 }
p { white-space: pre-line }
dl div { display: grid; grid-template-columns: 2fr 3fr; gap: 12px; padding: 8px 0; border-top: 1px solid ${colours.rule} }
dd { margin: 0 }
dt, small { color: ${colours.muted} }`;

function page(language: Language, title: string, content: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${style}</style>
</head>
<body><main>${content}</main></body>
</html>`;
}

export function summaryPage({ language, heading, title, text, facts, validity }: SharedPage): string {
  const rows = facts.map(
    ({ label, value }) => `<div><dt>${escape(label)}</dt><dd>${escape(value)}</dd></div>`,
  );
  return page(
    language,
    title,
    `<small>${escape(heading)}</small>
<h1>${escape(title)}</h1>
${text && `<p>${escape(text)}</p>`}
<dl>${rows.join('')}</dl>
<small>${escape(validity)}</small>`,
  );
}

/** In every language, since nothing is known of a link that is gone. */
export function gonePage(): string {
  const sections = languages.map((language) => {
    const t = translator('sharing', language);
    return `<section lang="${language}"><h1>${t('goneTitle')}</h1><p>${t('goneText')}</p></section>`;
  });
  return page('en', translator('sharing', 'en')('goneTitle'), sections.join(''));
}
