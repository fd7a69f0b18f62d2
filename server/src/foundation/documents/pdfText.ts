import type { Content } from 'pdfmake';
import escapeHtml from 'escape-html';
import { alignsRight, hasRightToLeft } from './direction';
import { printableLines } from './layout';
import { flowingRuns, orderedLines, type Room, type Run } from './typeset';

/** Emoji and Arabic words must reach the font whole. */
const inlines = (runs: Run[]) => runs.map((run) => ({ ...run, noWrap: run.font !== 'Inter' }));

/** Text in any of our fonts and in either direction, one entry for each paragraph. */
export function pdfText(text: string, room: Room): Content[] {
  return printableLines(text).map((line) => {
    if (!hasRightToLeft(line)) return { text: line ? inlines(flowingRuns(line)) : ' ' };
    // A little is kept in hand, so that pdfmake's own rounding never breaks a line again.
    const lines = orderedLines(line, { ...room, width: room.width - 1 });
    return {
      stack: lines.map((runs) => ({ text: inlines(runs) })),
      ...(alignsRight(line, text) && { alignment: 'right' }),
    };
  });
}

const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** The same for a drawing's labels, which are plain text on one line. */
export const pdfSvg = (svg: string) =>
  printableLines(svg)
    .join(' ')
    .replace(/(?<=>)[^<]+(?=<\/text>)/g, (markup) => {
      const label = markup.replace(/&(amp|lt|gt|quot|#39);/g, (_, name: string) => entities[name]!);
      const runs = orderedLines(label, { width: Infinity, size: 1 }).flat();
      return runs
        .map(({ text, font }) => `<tspan font-family="${font}">${escapeHtml(text)}</tspan>`)
        .join('');
    });
