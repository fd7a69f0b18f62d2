import { TextRun, type IRunOptions } from 'docx';
import { hasRightToLeft, levelsOf } from './direction';
import { graphemesOf, isEmoji } from './font';

/** Embedded in a file that needs it, since not every computer has a font for emoji. */
export const EMOJI_FONT = 'Noto Emoji';

/** Word shapes and orders right-to-left text only in a run that is marked as such. */
export function wordRuns(line: string, look: IRunOptions): TextRun[] {
  if (!hasRightToLeft(line) && !isEmoji(line)) return [new TextRun({ ...look, text: line })];
  const { levels } = levelsOf(line);
  const runs: { text: string; turned: boolean; emoji: boolean }[] = [];
  let at = 0;
  for (const text of graphemesOf(line)) {
    const last = runs.at(-1);
    const next = { text, turned: levels[at]! % 2 === 1 || hasRightToLeft(text), emoji: isEmoji(text) };
    if (last?.turned === next.turned && last.emoji === next.emoji) last.text += text;
    else runs.push(next);
    at += text.length;
  }
  return runs.map(
    ({ text, turned, emoji }) =>
      new TextRun({ ...look, text, rightToLeft: turned || undefined, font: emoji ? EMOJI_FONT : undefined }),
  );
}
