import { strFromU8, unzipSync } from 'fflate';
import mammoth from 'mammoth';
import { extractText, getDocumentProxy } from 'unpdf';
import type { DocumentFormat } from '../../src/foundation/documents/model';

export interface ReadDocument {
  /** With every run of white space as one space. */
  text: string;
  images: number;
}

/** Reads a file back with libraries that had no part in writing it. */
export async function readDocument(bytes: Uint8Array, format: DocumentFormat): Promise<ReadDocument> {
  const { text, images } = format === 'pdf' ? await readPdf(bytes) : await readWord(Buffer.from(bytes));
  return { text: text.replace(/\s+/g, ' '), images };
}

/** The letters on a PDF's first page, line by line and from left to right, as they were placed. */
export async function readPlacedLines(bytes: Uint8Array): Promise<{ text: string; left: number }[]> {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const items = (await page.getTextContent()).items.flatMap((item) =>
    'str' in item && item.str.trim() ? { text: item.str, x: item.transform[4], y: item.transform[5] } : [],
  );
  const lines: (typeof items)[] = [];
  for (const item of items.sort((a, b) => b.y - a.y)) {
    if (lines.at(-1)?.[0]!.y - item.y < 4) lines.at(-1)!.push(item);
    else lines.push([item]);
  }
  return lines
    .map((line) => line.sort((a, b) => a.x - b.x))
    .map((line) => ({ text: line.map(({ text }) => text.trim()).join('|'), left: line[0]!.x }));
}

export const readFirstPage = async (bytes: Uint8Array) =>
  (await extractText(await getDocumentProxy(new Uint8Array(bytes)))).text[0]!.replace(/\s+/g, ' ');

export const readWordPart = (bytes: Uint8Array, path: string) => strFromU8(unzipSync(bytes)[path]!);

async function readPdf(bytes: Uint8Array): Promise<ReadDocument> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const images = Buffer.from(bytes).toString('latin1').split('/Subtype /Image').length - 1;
  return { text: (await extractText(pdf)).text.join(' '), images };
}

async function readWord(buffer: Buffer): Promise<ReadDocument> {
  const html = (await mammoth.convertToHtml({ buffer })).value;
  return { text: (await mammoth.extractRawText({ buffer })).value, images: html.split('<img ').length - 1 };
}
