import { text } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import { importLimits } from '@incident/core/imports/protocol';
import yauzl from 'yauzl';
import { unpacksTooLarge } from './limits';

// The workbook's reader gives no merged cells, and tells how many rows there are only once it holds them all.
// Both show in a few tags, so they are picked from the stream while its size is checked.

/** A merged range: its first column and its rows, all from 0. */
export interface Merge {
  column: number;
  from: number;
  to: number;
}

export interface Survey {
  filledRows: number;
  merges: Merge[];
}

const TAGS = /<(?:\w+:)?(?:(row)[\s>]|(v>[^<]|is>)|mergeCell\s[^<>]*?ref=["']([A-Z]{1,3})(\d+):[A-Z]+(\d+))/g;
const LONGEST_TAG = 200;
const [WORKBOOK, RELATIONS] = ['xl/workbook.xml', 'xl/_rels/workbook.xml.rels'];

const columnIndex = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;

async function surveyPart(stream: Readable): Promise<Survey> {
  const survey: Survey = { filledRows: 0, merges: [] };
  let [rest, isCounted] = ['', true];
  const scan = (xml: string) => {
    for (const [, row, value, column, from, to] of xml.matchAll(TAGS)) {
      if (row) isCounted = false;
      else if (value && !isCounted) [isCounted, survey.filledRows] = [true, survey.filledRows + 1];
      else if (column && from !== to)
        survey.merges.push({ column: columnIndex(column), from: Number(from) - 1, to: Number(to) - 1 });
    }
  };
  for await (const chunk of stream) {
    const xml = rest + (chunk as Buffer).toString('latin1');
    const lastTag = xml.lastIndexOf('<');
    const end = lastTag >= 0 && xml.length - lastTag < LONGEST_TAG ? lastTag : xml.length;
    scan(xml.slice(0, end));
    rest = xml.slice(end);
  }
  scan(rest);
  return survey;
}

const tagsIn = (xml: string, name: string) => xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<]*`, 'g')) ?? [];
const attribute = (tag: string, name: string) => new RegExp(`\\s${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';

/** One per worksheet, in the workbook's order. yauzl fails on a part as soon as it proves larger than it states. */
export async function surveyWorkbook(bytes: Buffer): Promise<(Survey | undefined)[]> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const [surveys, texts] = [new Map<string, Survey>(), new Map<string, string>()];
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    if ((size += entry.uncompressedSize) > importLimits.unpackedBytes) throw unpacksTooLarge();
    const [name, stream] = [entry.fileName, await archive.openReadStreamPromise(entry)];
    if (name === WORKBOOK || name === RELATIONS) texts.set(name, await text(stream));
    else surveys.set(name, await surveyPart(stream));
  }
  const paths = new Map(
    tagsIn(texts.get(RELATIONS) ?? '', 'Relationship').map((tag) => {
      const target = attribute(tag, 'Target');
      return [attribute(tag, 'Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`];
    }),
  );
  return tagsIn(texts.get(WORKBOOK) ?? '', 'sheet').map((tag) =>
    surveys.get(paths.get(attribute(tag, '\\w+:id')) ?? ''),
  );
}
