import path from 'node:path';
import { isDateFormat } from 'numfmt';
import { textSharer } from '../../foundation/textSharer';
import type { ReadPart, XmlListener } from './workbookParts';

type Shown = 'number' | 'date' | 'duration';

/** What the cells of all worksheets refer to. */
export interface Contents {
  /** Without the tabs that hold only a chart. */
  worksheets: { name: string; path: string }[];
  sharedTexts: string[];
  /** By style. */
  shownAs: Shown[];
  /** It counts its days from 1904. */
  date1904: boolean;
}

/** The formats that a workbook need not spell out: ECMA-376 part 1, 18.8.30. */
const BUILT_IN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
const BUILT_IN_DURATION = 46;

function shownByBuiltIn(id: number): Shown {
  if (id === BUILT_IN_DURATION) return 'duration';
  return BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last) ? 'date' : 'number';
}

function shownBy(format: string): Shown {
  if (!isDateFormat(format)) return 'number';
  return /\[(h+|m+|s+)\]/i.test(format) ? 'duration' : 'date';
}

const unescaped = (text: string) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Gathers a value or the runs of a text, without a reading aid (`rPh`) or a formula. */
export class TextGatherer implements XmlListener {
  private gathered = '';
  private isValue = false;
  private isAid = false;
  // A slice would keep the whole chunk of XML in memory.
  private readonly share = textSharer((text) => Buffer.from(text).toString());

  open(name: string) {
    this.isAid ||= name === 'rPh';
    this.isValue = !this.isAid && (name === 't' || name === 'v');
  }

  close(name: string) {
    this.isAid &&= name !== 'rPh';
    this.isValue = false;
  }

  text(text: string) {
    if (this.isValue) this.gathered += text;
  }

  /** All since the last time, as it is written. */
  take(): string {
    const { gathered } = this;
    this.gathered = '';
    return gathered.trim();
  }

  takeText(): string {
    return this.share(unescaped(this.take()).trim());
  }
}

async function readSharedTexts(read: ReadPart, part: string): Promise<string[]> {
  const [texts, gatherer] = [[] as string[], new TextGatherer()];
  await read(part, {
    open: (name) => gatherer.open(name),
    text: (text) => gatherer.text(text),
    close: (name) => (name === 'si' ? texts.push(gatherer.takeText()) : gatherer.close(name)),
  });
  return texts;
}

async function readStyles(read: ReadPart, part: string): Promise<Shown[]> {
  const [shownAs, ownFormats] = [[] as Shown[], new Map<number, Shown>()];
  let list = '';
  await read(part, {
    open(name, attribute) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) list = name;
      const id = () => Number(attribute('numFmtId'));
      if (list === 'numFmts' && name === 'numFmt')
        ownFormats.set(id(), shownBy(attribute('formatCode') ?? ''));
      if (list === 'cellXfs' && name === 'xf') shownAs.push(ownFormats.get(id()) ?? shownByBuiltIn(id()));
    },
  });
  return shownAs;
}

export async function readContents(read: ReadPart): Promise<Contents> {
  const relations = new Map<string | undefined, { type: string; path: string }>();
  await read('xl/_rels/workbook.xml.rels', {
    open(name, attribute) {
      if (name !== 'Relationship') return;
      const target = path.posix.resolve('/xl', attribute('Target') ?? '').slice(1);
      relations.set(attribute('Id'), { type: path.posix.basename(attribute('Type') ?? ''), path: target });
    },
  });

  const contents: Contents = { worksheets: [], sharedTexts: [], shownAs: [], date1904: false };
  await read('xl/workbook.xml', {
    open(name, attribute) {
      if (name === 'workbookPr') contents.date1904 ||= ['1', 'true'].includes(attribute('date1904') ?? '');
      const relation = name === 'sheet' ? relations.get(attribute('id')) : undefined;
      if (relation?.type === 'worksheet')
        contents.worksheets.push({ name: unescaped(attribute('name') ?? ''), path: relation.path });
    },
  });
  for (const { type, path: part } of relations.values()) {
    if (type === 'sharedStrings') contents.sharedTexts = await readSharedTexts(read, part);
    if (type === 'styles') contents.shownAs = await readStyles(read, part);
  }
  return contents;
}
