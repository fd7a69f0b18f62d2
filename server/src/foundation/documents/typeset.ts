import { bidi, hasRightToLeft, levelsOf } from './direction';
import { INVISIBLE, familyOf, graphemesOf, widthOf, type Family } from './font';

// pdfmake knows neither font fallback nor right-to-left text. Its fontkit shapes and turns one Arabic word.

/** What one font draws in one go. */
export interface Run {
  text: string;
  font: Family;
}

interface Placed extends Run {
  /** Where it starts in its line. */
  at: number;
}

/** A character that no font has becomes a visible box, so that no reader takes a name for complete. */
const PLACEHOLDER = '□';
const ARABIC_LETTER = /^(?=\p{L})\p{Script_Extensions=Arabic}/u;
const LONGEST_WORD = 60;

function drawn(grapheme: string): Run {
  const font = familyOf(grapheme);
  if (!font) return { text: PLACEHOLDER, font: 'Inter' };
  // Joiners and selectors pick an emoji's glyph and an Arabic letter's form.
  return { text: font === 'Inter' ? grapheme.replace(INVISIBLE, '') : grapheme, font };
}

function runsOf(line: string, joins: (run: Placed, next: Placed) => boolean): Placed[] {
  const runs: Placed[] = [];
  let at = 0;
  for (const grapheme of graphemesOf(line)) {
    const [last, next] = [runs.at(-1), { ...drawn(grapheme), at }];
    if (last?.font === next.font && joins(last, next)) last.text += next.text;
    else runs.push(next);
    at += grapheme.length;
  }
  return runs;
}

/** For a line without right-to-left text, which pdfmake can break by itself. */
export function flowingRuns(line: string): Run[] {
  const runs: Run[] = /[^ -~]/.test(line)
    ? runsOf(line, ({ font }) => font === 'Inter')
    : [{ text: line, font: 'Inter' }];
  // pdfmake is very slow to break a word of thousands of letters, so a long one gets invisible breaking points.
  const long = new RegExp(`[^ ]{${LONGEST_WORD}}(?=[^ ])`, 'gu');
  return runs.map(({ text, font }) => ({ text: text.replace(long, '$&\u200B'), font }));
}

export interface Room {
  width: number;
  size: number;
  bold?: boolean;
}

/** Breaks between words, and inside one only if it is wider than a whole line. */
function broken(runs: Placed[], { width, size, bold }: Room): Placed[][] {
  const widths = new Map<string, number>();
  function measure({ text, font }: Run) {
    if (!widths.has(text)) widths.set(text, widthOf(text, font, size, bold));
    return widths.get(text)!;
  }
  const letters = ({ text: word, font, at }: Placed) =>
    graphemesOf(word).map((text, index) => ({ text, font, at: at + index }));
  const lines: Placed[][] = [[]];
  let used = 0;
  for (const run of runs.flatMap((one) => (measure(one) > width ? letters(one) : one))) {
    const line = lines.at(-1)!;
    used += measure(run);
    if (used > width && run.text !== ' ' && line.length > 0) {
      const afterSpace = line.findLastIndex(({ text }) => text === ' ') + 1;
      const next = [...line.splice(afterSpace || line.length), run];
      used = next.reduce((sum, one) => sum + measure(one), 0);
      lines.push(next);
    } else line.push(run);
  }
  return lines.map((line) => line.slice(0, line.findLastIndex(({ text }) => text !== ' ') + 1));
}

/** Broken in reading order, after which each line's runs are put from left to right. */
export function orderedLines(line: string, room: Room): Run[][] {
  if (!hasRightToLeft(line)) return [flowingRuns(line)];
  const resolved = levelsOf(line);
  const turned = ({ at }: Placed) => resolved.levels[at]! % 2 === 1;
  // Arabic digits run from left to right, and signs are not turned by the font: each is a run of its own.
  const runs = runsOf(line, (run, next) =>
    run.font === 'Arabic'
      ? ARABIC_LETTER.test(run.text) && ARABIC_LETTER.test(next.text)
      : !turned(run) && !turned(next) && /^\p{L}/u.test(run.text) && /^\p{L}/u.test(next.text),
  );
  return broken(runs, room).map((part) => {
    if (part.length === 0) return [];
    const order = bidi.getReorderedIndices(line, resolved, part[0]!.at, part.at(-1)!.at);
    const place = new Map(order.map((at, index) => [at, index]));
    return part
      .toSorted((a, b) => place.get(a.at)! - place.get(b.at)!)
      .map((run) => ({
        font: run.font,
        text: (turned(run) && bidi.getMirroredCharacter(run.text)) || run.text,
      }));
  });
}
