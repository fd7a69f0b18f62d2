import type { Content, TableCell } from 'pdfmake';
import { colours } from './colours';
import { compose } from './compose';
import {
  BAR_WIDTH,
  HIGHEST_WHOLE_ROW,
  LINE_HEIGHT,
  MARGIN,
  RULE_WIDTH,
  contentWidth,
  isHeading,
  leadsIn,
  printableLines,
  roughHeight,
  rowHeight,
  staysWhole,
  sum,
  textStyles,
  type Box,
  type Grid,
  type Picture,
  type Piece,
  type Text,
} from './layout';
import type { DocumentModel } from './model';
import { pdfmake } from './pdfmake';
import { pdfSvg, pdfText } from './pdfText';

const none = () => 0;

function drawText({ text, style, color, bold, align }: Text, width: number) {
  const look = textStyles[style];
  const room = { width, size: look.size, bold: bold ?? look.bold };
  const stack = pdfText(text, room);
  if (style === 'heading1') Object.assign(stack[0]!, { outline: true, outlineText: text });
  return { stack, fontSize: room.size, bold: room.bold, color: color ?? look.color, alignment: align };
}

function drawPicture({ format, data, width, height, align }: Picture) {
  const source =
    format === 'svg'
      ? { svg: pdfSvg(data.toString()), font: 'Inter' }
      : { image: `data:image/${format === 'jpg' ? 'jpeg' : format};base64,${data.toString('base64')}` };
  return { ...source, width, height, alignment: align };
}

/** pdfmake cannot keep a row with the next. So a group's row and the one under it become one, with a table in it. */
function withGroupsJoined(grid: Grid): Box[][] {
  const { rows } = grid;
  const isGroup = (index: number) =>
    index > 0 && index < rows.length - 1 && leadsIn(grid, rows[index]!, index);
  return rows.flatMap((row, index): Box[][] => {
    if (isGroup(index - 1)) return [];
    if (!isGroup(index)) return [row];
    return [[{ pieces: [{ type: 'grid', widths: grid.widths, rows: [row, rows[index + 1]!] }] }]];
  });
}

// Fixed widths make pdfmake break a word that is too long; '*' would widen the table off the page.
function drawGrid(grid: Grid) {
  const { widths, headed } = grid;
  const rows = withGroupsJoined(grid);
  const dontBreakRows = rows.every((row) => rowHeight(grid, row) <= HIGHEST_WHOLE_ROW);
  const barAt = (column: number) => (rows.some((row) => row[column]?.bar) ? BAR_WIDTH : 0);
  const inner = widths.map((width, column) => width - barAt(column));
  function drawBox({ pieces, padding = [0, 0, 0, 0], fill, bar, rule, centred }: Box, width: number) {
    return {
      stack: pieces.length ? drawAll(pieces, width - padding[0] - padding[2]) : [''],
      margin: padding,
      fillColor: fill,
      border: [!!bar, false, false, !!rule],
      borderColor: [bar, colours.rule, undefined, rule],
      ...(centred && { verticalAlignment: 'middle' }),
    };
  }
  const body = rows.map((row) =>
    row.length < widths.length
      ? [{ ...drawBox(row[0]!, sum(inner)), colSpan: widths.length }, ...widths.slice(1).map(() => '')]
      : row.map((box, column) => drawBox(box, inner[column]!)),
  ) as TableCell[][];
  const isRuled = rows.some((row) => row[0]?.rule);
  return {
    unbreakable: staysWhole(grid),
    table: { widths: inner, body, headerRows: headed ? 1 : 0, dontBreakRows },
    layout: {
      hLineWidth: (line: number) => (isRuled && line > 0 ? RULE_WIDTH : 0),
      vLineWidth: barAt,
      paddingLeft: none,
      paddingRight: none,
      paddingTop: none,
      paddingBottom: none,
    },
  };
}

const TWO_LINES = 30;

/** Of the part of a piece that must fit on the page of its heading. */
function startHeight(piece: Piece | undefined): number {
  if (piece?.type === 'picture') return piece.height;
  if (piece?.type !== 'grid') return TWO_LINES;
  if (staysWhole(piece)) return roughHeight(piece, 0);
  const lead = piece.rows.findIndex((row, index) => !leadsIn(piece, row, index));
  const heights = piece.rows.slice(0, lead + 1).map((row) => rowHeight(piece, row));
  return Math.min(sum(heights), HIGHEST_WHOLE_ROW);
}

function drawAll(pieces: Piece[], width: number, isPage = false): Content[] {
  const needed = (index: number): number =>
    pieces[index] && isHeading(pieces[index])
      ? roughHeight(pieces[index], width) + needed(index + 1)
      : startHeight(pieces[index]);
  return pieces.flatMap((piece, index): Content[] => {
    if (piece.type === 'pageBreak') return [];
    const drawn =
      piece.type === 'text'
        ? drawText(piece, width)
        : piece.type === 'grid'
          ? drawGrid(piece)
          : drawPicture(piece);
    return [
      {
        ...drawn,
        margin: [0, piece.before ?? 0, 0, piece.after ?? 0],
        ...(pieces[index - 1]?.type === 'pageBreak' && { pageBreak: 'before' }),
        // pdfmake hands this number to `pageBreakBefore`, and does nothing else with it.
        ...(isPage && isHeading(piece) && { headlineLevel: needed(index) }),
      } as Content,
    ];
  });
}

export async function renderPdf(model: DocumentModel): Promise<Buffer> {
  const width = contentWidth(model);
  const small = (text: string, room: number, align?: 'right') => ({
    ...drawText({ type: 'text', text, style: 'small', align }, room),
    width: room,
  });
  return pdfmake
    .createPdf({
      info: { title: printableLines(model.title).join(' '), author: model.letterhead?.name },
      language: model.language,
      pageSize: 'A4',
      pageOrientation: model.landscape ? 'landscape' : 'portrait',
      pageMargins: MARGIN,
      // As in CSS, so that a line with Arabic or an emoji in it is no higher than the others.
      defaultStyle: { font: 'Inter', lineHeight: LINE_HEIGHT, ...{ lineHeightMode: 'css' } },
      content: drawAll(await compose(model), width, true),
      pageBreakBefore: ({ headlineLevel: needed, startPosition: { verticalRatio, pageInnerHeight } }) =>
        needed !== undefined && needed > (1 - verticalRatio) * pageInnerHeight,
      footer: (page, pages) => ({
        columns: [small(model.footer, width - 50), small(`${page} / ${pages}`, 50, 'right')],
        margin: [MARGIN, 14, MARGIN, 0],
      }),
    })
    .getBuffer();
}
