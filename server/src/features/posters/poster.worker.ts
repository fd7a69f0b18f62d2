import type { PosterPlace } from '@incident/core/posters/protocol';
import { languageCodes, locales, type LanguageCode } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import type { Content } from 'pdfmake';
import { encode } from 'uqr';
import { colours } from '../../foundation/documents/colours';
import { pdfmake } from '../../foundation/documents/pdfmake';
import { pdfText } from '../../foundation/documents/pdfText';

export type Print = PosterPlace & { url: string; language: LanguageCode };

/** In points. The margin is one that every office printer leaves. */
const page = { width: 595.28, height: 841.89, margin: 24 };
const width = page.width - 2 * page.margin;
const QR_SIDE = 290;
const top = { band: page.margin, qr: 242, languages: 630, emergency: 742 };

const at = (y: number, content: Content, x = page.margin, room = width): Content => ({
  absolutePosition: { x, y },
  columns: [{ width: room, stack: [content] }],
});

const panel = (y: number, h: number, fill: object): Content => ({
  absolutePosition: { x: page.margin, y },
  canvas: [{ type: 'rect', x: 0, y: 0, w: width, h, r: 16, ...fill }],
});

/** A quarter of it may be torn or muddy. The standard asks for four blank modules on every side. */
function qrCode(url: string): Content {
  const { data, size } = encode(url, { ecc: 'Q', border: 4 });
  const modules = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  const svg = `<svg viewBox="0 0 ${size} ${size}"><path fill="${colours.navy}" d="${modules}"/></svg>`;
  return { svg, width: QR_SIDE, height: QR_SIDE, alignment: 'center' };
}

/** Smaller as it gets longer, so that the longest name stays within its lines. */
function fitted(text: string, largest: number, room: number) {
  const size = Math.max(8, Math.min(largest, room / (0.68 * text.length)));
  return { stack: pdfText(text.replace(/\s+/g, ' '), { width: room, size, bold: true }), fontSize: size };
}

function inLanguage(language: LanguageCode): Content {
  const t = translator('posterPrint', language);
  return [
    { text: locales[language].name, fontSize: 9, color: colours.muted },
    { text: `${t('headline')}\n${t('call')}`, fontSize: 12, bold: true, margin: [0, 2, 0, 3] },
    { text: t('promise'), fontSize: 10, color: colours.body },
  ];
}

export default function printPoster({ organisation, site, url, language }: Print): Promise<Buffer> {
  const t = translator('posterPrint', language);
  const others = languageCodes.filter((code) => code !== language);
  const inset = [page.margin + 28, width - 56] as const;
  const content: Content[] = [
    panel(top.band, 196, { linearGradient: [colours.title, colours.navy] }),
    at(46, { ...fitted(organisation, 14, inset[1]), bold: true, color: 'white' }, ...inset),
    at(78, { text: t('headline'), fontSize: 40, bold: true, color: 'white' }, ...inset),
    at(128, { text: t('call'), fontSize: 30, bold: true, color: 'white' }, ...inset),
    at(178, { text: t('what'), fontSize: 16, color: 'white' }, ...inset),

    at(top.qr, { text: t('scan'), fontSize: 17, bold: true, alignment: 'center' }),
    at(top.qr + 22, qrCode(url)),
    at(top.qr + 304, { ...fitted(site, 22, width), bold: true, color: colours.title, alignment: 'center' }),
    at(top.qr + 334, { text: t('promise'), fontSize: 14, alignment: 'center' }),
    at(top.qr + 358, { ...fitted(url, 10, width), color: colours.muted, alignment: 'center' }),

    panel(top.languages, 100, { color: colours.shade }),
    at(top.languages + 15, { columns: others.map(inLanguage), columnGap: 16 }, ...inset),

    panel(top.emergency, page.height - page.margin - top.emergency, { color: colours.danger }),
    at(top.emergency + 15, {
      stack: [
        { text: t('emergency'), fontSize: 24, bold: true },
        { text: others.map((code) => translator('posterPrint', code)('emergency')).join('  ·  ') },
      ],
      fontSize: 10,
      color: 'white',
      alignment: 'center',
    }),
  ];
  return pdfmake
    .createPdf({
      info: { title: site },
      language,
      pageSize: 'A4',
      pageMargins: 0,
      defaultStyle: { font: 'Inter', color: colours.heading },
      content,
    })
    .getBuffer();
}
