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

async function readPdf(bytes: Uint8Array): Promise<ReadDocument> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const images = Buffer.from(bytes).toString('latin1').split('/Subtype /Image').length - 1;
  return { text: (await extractText(pdf)).text.join(' '), images };
}

async function readWord(buffer: Buffer): Promise<ReadDocument> {
  const html = (await mammoth.convertToHtml({ buffer })).value;
  return { text: (await mammoth.extractRawText({ buffer })).value, images: html.split('<img ').length - 1 };
}
