import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { printableLines } from './layout';

const locate = createRequire(import.meta.url).resolve;

export const fontFiles = {
  normal: locate('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: locate('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const PLACEHOLDER = '□';
const covered = new Set((create(readFileSync(fontFiles.normal)) as Font).characterSet);

/** A character that Inter lacks becomes a visible box, so that no reader takes a name for complete. */
export function drawable(text: string): string {
  return printableLines(text)
    .join('\n')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, (character) => (covered.has(character.codePointAt(0)!) ? character : PLACEHOLDER));
}

/** pdfmake is very slow to break a word of thousands of letters, so a long one gets invisible breaking points. */
export const wrappable = (text: string) => drawable(text).replace(/[^ \n]{60}(?=[^ \n])/gu, '$&\u200B');
