import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const locate = createRequire(import.meta.url).resolve;
const emoji = locate('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');

/** Plex draws each Arabic letter as one glyph, dots and all, so that its text can be searched in a PDF. */
export const fontFiles = {
  Inter: {
    normal: locate('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    bold: locate('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  },
  Arabic: {
    normal: locate('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
    bold: locate('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
  },
  Emoji: { normal: emoji, bold: emoji },
};
export type Family = keyof typeof fontFiles;

const opened = new Map<string, Font>();

function open(family: Family, bold = false): Font {
  const path = fontFiles[family][bold ? 'bold' : 'normal'];
  if (!opened.has(path)) opened.set(path, create(readFileSync(path)) as Font);
  return opened.get(path)!;
}

export function widthOf(text: string, family: Family, size: number, bold?: boolean): number {
  const font = open(family, bold);
  return (font.layout(text).advanceWidth * size) / font.unitsPerEm;
}

/** Also one that a selector or a keycap makes of a plain sign, such as ⚠ or 1. */
export const isEmoji = (grapheme: string) =>
  /\p{Emoji_Presentation}|\p{Emoji}[\uFE0F\u20E3\p{Emoji_Modifier}]/u.test(grapheme);

export const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** The font that has all of one written character. */
export function familyOf(grapheme: string): Family | undefined {
  const points = Array.from(grapheme.replace(INVISIBLE, ''), (character) => character.codePointAt(0)!);
  const families: Family[] = isEmoji(grapheme) ? ['Emoji', 'Inter'] : ['Inter', 'Arabic', 'Emoji'];
  return families.find((family) => points.every((point) => open(family).hasGlyphForCodePoint(point)));
}

const segmenter = new Intl.Segmenter();
/** Each step of a segmenter costs as much as its text is long, so it is given a word at a time. */
export const graphemesOf = (line: string) =>
  line.split(/(?<= )/).flatMap((word) => Array.from(segmenter.segment(word), ({ segment }) => segment));
