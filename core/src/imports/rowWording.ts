import type { Answer } from '../records/base';
import { codePointCount, textLimits } from '../records/values';
import { shorten } from '../text/excerpt';
import { Fault, meansNothing, textOf } from './cells';
import { isDated, type RowCells } from './rowCells';

const SHORTEST_TITLE = 3;
const FIRST_SENTENCE = /^.{20,}?[a-z]{3}[.!?](?= [A-Z])/;

const oneLine = (text: string) => text.replace(/\s+/g, (gap) => (/[\n\t]/.test(gap) ? ' ' : gap));
const fitsTitle = (text: string) => codePointCount(text) <= textLimits.title;

function titleFrom(description: string): string {
  const start = oneLine(description.slice(0, textLimits.title * 3));
  if (fitsTitle(start)) return start;
  const sentence = FIRST_SENTENCE.exec(start)?.[0];
  return sentence && fitsTitle(sentence) ? sentence : shorten(start, textLimits.title);
}

/** A row with only a date and a number was filled in ahead of time. One that says more is named after its day. */
function titleWithoutWords(cells: RowCells, key: string): string | undefined {
  const bare = ['occurredAt', 'time', 'reference'].map((one) => cells.headingOf(one));
  const saysMore = cells.layout.sources.some(
    ({ heading, cellOf }) => !bare.includes(heading) && textOf(cellOf(cells.row)),
  );
  cells.report(key, new Fault('import_no_title'), !saysMore);
  const date = cells.values.get('occurredAt');
  return isDated(date) ? date.day : undefined;
}

export function wordingOf(cells: RowCells): { title?: Answer; description?: Answer } {
  let [title, description] = [cells.text('title'), cells.text('description')];
  const from = description ? 'description' : 'title';
  if (title && description && meansNothing(title)) title = undefined;
  if (title && codePointCount(title) < SHORTEST_TITLE) {
    cells.unsaid.add(cells.headingOf('title'));
    title = undefined;
  }
  if (title && !fitsTitle(oneLine(title))) {
    cells.report('title', new Fault('import_title_moved', { max: textLimits.title }));
    description = description?.startsWith(title) ? description : [title, description].join('\n\n').trim();
    title = undefined;
  }
  const titleSource =
    title || !description ? (cells.layout.byKey.has('title') ? 'title' : 'description') : from;
  const kind = textOf(cells.layout.byKey.get('category')?.cellOf(cells.row) ?? '');
  // A row that says no more than "Accident" is an accident all the same.
  const chosen = [title && oneLine(title), description && titleFrom(description), titleFrom(kind)].find(
    (text) => text && codePointCount(text) >= SHORTEST_TITLE,
  );
  if (!chosen) return { title: titleWithoutWords(cells, titleSource) };
  return {
    title: cells.stored('title', chosen, titleSource),
    description: cells.stored('description', description, from),
  };
}
