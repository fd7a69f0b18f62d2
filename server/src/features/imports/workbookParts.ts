import { crc32 } from 'node:zlib';
import { importLimits } from '@incident/core/imports/protocol';
import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { unpacksTooLarge } from './limits';

/** By name, without a prefix. */
export type Attributes = (name: string) => string | undefined;

/** Names come without their prefix. */
export interface XmlListener {
  open(name: string, attribute: Attributes): void;
  close?(name: string): void;
  text?(text: string): void;
}

/** The parser holds a tag or a text until it ends. A cell has at most 32,767 characters. */
const LONGEST_TOKEN = 2_000_000;
/** saxen cuts such a reference, as to an emoji, down to 16 bits. */
const WIDE_REFERENCE = /&#(x[\da-f]{5,6}|\d{5,7});/gi;

const local = (name: string) => name.slice(name.indexOf(':') + 1);
const widened = (text: string) =>
  text.replace(WIDE_REFERENCE, (whole, digits: string) =>
    Number(`0${digits}`) > 0xffff ? String.fromCodePoint(Number(`0${digits}`)) : whole,
  );

async function parseXml(bytes: AsyncIterable<Buffer>, checksum: number, listener: XmlListener) {
  let sinceTag = 0;
  const parser = new Parser()
    .on('openTag', (name, attributes, decode) => {
      sinceTag = 0;
      listener.open(local(name), (wanted) => {
        const all = attributes();
        for (const key in all) if (local(key) === wanted) return decode(widened(all[key] ?? ''));
      });
    })
    .on('closeTag', (name) => listener.close?.(local(name)))
    .on('text', (text, decode) => listener.text?.(text.includes('&') ? decode(widened(text)) : text))
    .on('cdata', (text) => listener.text?.(text));
  const decoder = new TextDecoder();
  let sum = 0;
  for await (const chunk of bytes) {
    if ((sinceTag += chunk.length) > LONGEST_TOKEN) throw new Error('A tag or text has no end.');
    sum = crc32(chunk, sum);
    parser.write(decoder.decode(chunk, { stream: true }));
  }
  parser.end();
  if (sum !== checksum) throw new Error('A part of the workbook is damaged.');
}

export type ReadPart = (path: string, listener: XmlListener) => Promise<void>;

/** Reads the XML files in a workbook as streams. yauzl fails on one as soon as it proves larger than it states. */
export async function openParts(bytes: Buffer): Promise<ReadPart> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entries = new Map<string, yauzl.Entry>();
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    if ((size += entry.uncompressedSize) > importLimits.unpackedBytes) throw unpacksTooLarge();
    // The format ignores the case of a part's name.
    entries.set(entry.fileName.toLowerCase(), entry);
  }
  return async (path, listener) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) throw new Error(`The workbook lacks ${path}.`);
    // Each is read once, or a thousand tabs could name the same one.
    entries.delete(path.toLowerCase());
    await parseXml(await archive.openReadStreamPromise(entry), entry.crc32, listener);
  };
}
