import { readFile } from 'node:fs/promises';
import {
  BorderStyle,
  Document,
  Footer,
  ImageRun,
  Packer,
  PageNumber,
  Paragraph,
  ShadingType,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
} from 'docx';
import sharp from 'sharp';
import { compose } from './compose';
import { alignsRight, readsRightToLeft } from './direction';
import { fontFiles, isEmoji } from './font';
import {
  A4,
  BAR_WIDTH,
  HIGHEST_WHOLE_ROW,
  LINE_HEIGHT,
  MARGIN,
  RULE_WIDTH,
  contentWidth,
  isHeading,
  leadsIn,
  printableLines,
  rowHeight,
  staysWhole,
  sum,
  textStyles,
  type Box,
  type Grid,
  type Picture,
  type Piece,
  type Text,
  type TextStyle,
} from './layout';
import type { DocumentModel } from './model';
import { EMOJI_FONT, wordRuns } from './wordText';

// Word measures lengths in twentieths of a point, type in half points, lines in eighths and pictures in 96ths of an inch.
const twips = (points = 0) => Math.round(points * 20);
const pixels = (points: number) => (points * 4) / 3;
const border = (color: string | undefined, points: number) =>
  color ? { style: BorderStyle.SINGLE, size: points * 8, color } : undefined;
const oneLine = (text: string) => printableLines(text).join(' ');

/** Word's own names where it has them, so that its outline and its table of contents find the headings. */
const styleId = (style: string) =>
  style[0]!.toUpperCase() + style.slice(1) + (style in builtIn ? '' : 'Copy');
const builtIn = { title: true, heading1: true, heading2: true };

function styleOf(style: TextStyle, outlineLevel?: number) {
  const { size, bold, color } = textStyles[style];
  return {
    run: { size: size * 2, bold, color },
    paragraph: { spacing: { line: twips(size * LINE_HEIGHT), lineRule: 'atLeast' as const }, outlineLevel },
  };
}

/** Word joins two tables that touch, and wants a paragraph at the end of each cell. */
const spacer = (points = 0, pageBreakBefore?: boolean) =>
  new Paragraph({ pageBreakBefore, spacing: { line: twips(Math.max(points, 1)), lineRule: 'exact' } });

class WordWriter {
  private pictures = 0;
  hasEmoji = false;

  private text(piece: Text, keepNext: boolean): Paragraph[] {
    const { text, style, color, bold, align, before, after } = piece;
    this.hasEmoji ||= isEmoji(text);
    return printableLines(text).map((line, index, lines) => {
      const turned = readsRightToLeft(line);
      const atRight = !!align || alignsRight(line, text);
      return new Paragraph({
        style: styleId(style),
        keepNext: keepNext || isHeading(piece) || undefined,
        bidirectional: turned || undefined,
        // In a right-to-left paragraph, Word's "right" is the left of the page.
        alignment: atRight === turned ? undefined : 'right',
        spacing: { before: twips(index ? 0 : before), after: twips(index < lines.length - 1 ? 0 : after) },
        children: wordRuns(line, { color, bold }),
      });
    });
  }

  private async picture({ format, data, width, height, description, align, after }: Picture) {
    const svg = () => Buffer.from(oneLine(data.toString()));
    const source =
      format === 'svg'
        ? {
            type: format,
            data: svg(),
            fallback: { type: 'png' as const, data: await sharp(svg(), { density: 200 }).png().toBuffer() },
          }
        : { type: format, data };
    const name = oneLine(description);
    const image = new ImageRun({
      ...source,
      transformation: { width: pixels(width), height: pixels(height) },
      altText: { id: String(++this.pictures), name, description: name },
    });
    return new Paragraph({ alignment: align, spacing: { after: twips(after) }, children: [image] });
  }

  private async cell(box: Box, widths: number[], keepNext: boolean): Promise<TableCell> {
    const [left, top, right, bottom] = (box.padding ?? [0, 0, 0, 0]).map((side) => twips(side));
    return new TableCell({
      width: { size: twips(sum(widths)), type: WidthType.DXA },
      columnSpan: widths.length > 1 ? widths.length : undefined,
      borders: { left: border(box.bar, BAR_WIDTH), bottom: border(box.rule, RULE_WIDTH) },
      shading: box.fill ? { type: ShadingType.CLEAR, color: 'auto', fill: box.fill } : undefined,
      margins: { top, left, bottom, right },
      verticalAlign: box.centred ? 'center' : undefined,
      children: box.pieces.length ? await this.all(box.pieces, keepNext) : [spacer()],
    });
  }

  private async grid(grid: Grid) {
    const { widths, rows, headed, before, after } = grid;
    const isWhole = staysWhole(grid);
    const drawn: TableRow[] = [];
    for (const [index, row] of rows.entries()) {
      const [isHeader, isGroup] = [!!headed && index === 0, row.length < widths.length];
      const keepNext = leadsIn(grid, row, index) || (isWhole && index < rows.length - 1);
      const children: TableCell[] = [];
      for (const [column, box] of row.entries())
        children.push(await this.cell(box, isGroup ? widths : [widths[column]!], keepNext));
      // Word cuts off a row that may not split and is higher than a page.
      const cantSplit = rowHeight(grid, row) <= HIGHEST_WHOLE_ROW;
      drawn.push(
        new TableRow({ tableHeader: isHeader || undefined, cantSplit: cantSplit || undefined, children }),
      );
    }
    const columnWidths = widths.map((width) => twips(width));
    const table = new Table({
      layout: TableLayoutType.FIXED,
      width: { size: sum(columnWidths), type: WidthType.DXA },
      columnWidths,
      borders: TableBorders.NONE,
      rows: drawn,
    });
    return [...(before ? [spacer(before)] : []), table, spacer(after)];
  }

  async all(pieces: Piece[], keepNext = false): Promise<(Paragraph | Table)[]> {
    const children: (Paragraph | Table)[] = [];
    for (const [index, piece] of pieces.entries()) {
      // Word takes the larger of two spaces that meet, where the PDF adds them up.
      const above = pieces[index - 1];
      const extra = above?.type === 'text' ? (above.after ?? 0) : 0;
      if (piece.type === 'text')
        children.push(...this.text({ ...piece, before: piece.before && piece.before + extra }, keepNext));
      else if (piece.type === 'picture') children.push(await this.picture(piece));
      else if (piece.type === 'grid') children.push(...(await this.grid(piece)));
      else children.push(spacer(0, true));
    }
    return children;
  }
}

function footerOf(model: DocumentModel): Footer {
  const pages = [new Tab(), PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES];
  const line = new Paragraph({
    style: styleId('small'),
    tabStops: [{ type: 'right', position: twips(contentWidth(model)) }],
    children: [
      ...wordRuns(oneLine(model.footer), {}),
      ...pages.map((part) => new TextRun({ children: [part] })),
    ],
  });
  return new Footer({ children: [line] });
}

/** docx writes the embedded font's key in small letters, which the schema forbids. */
const fontTable = ({ name, fontKey }: { name: string; fontKey: string }) => ({
  path: 'word/fontTable.xml',
  data:
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>' +
    `<w:fonts xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships">` +
    `<w:font w:name="${name}"><w:embedRegular r:id="rId1" w:fontKey="{${fontKey.toUpperCase()}}"/></w:font></w:fonts>`,
});
const SCHEMAS = 'http://schemas.openxmlformats.org';

export async function renderWord(model: DocumentModel): Promise<Buffer> {
  const writer = new WordWriter();
  const children = await writer.all(await compose(model));
  const margin = twips(MARGIN);
  const ownStyles = (Object.keys(textStyles) as TextStyle[]).filter((style) => !(style in builtIn));
  const document = new Document({
    title: oneLine(model.title),
    creator: oneLine(model.letterhead?.name ?? model.footer),
    fonts: writer.hasEmoji ? [{ name: EMOJI_FONT, data: await readFile(fontFiles.Emoji.normal) }] : [],
    styles: {
      default: {
        document: { run: { ...styleOf('body').run, font: 'Arial', language: { value: model.language } } },
        title: styleOf('title'),
        heading1: styleOf('heading1', 0),
        heading2: styleOf('heading2', 1),
      },
      paragraphStyles: ownStyles.map((style) => ({
        id: styleId(style),
        name: styleId(style),
        ...styleOf(style),
      })),
    },
    sections: [
      {
        properties: {
          page: {
            size: {
              width: twips(A4.width),
              height: twips(A4.height),
              orientation: model.landscape ? 'landscape' : 'portrait',
            },
            margin: { top: margin, right: margin, bottom: margin, left: margin, footer: margin / 2 },
          },
        },
        footers: { default: footerOf(model) },
        children,
      },
    ],
  });
  return Packer.toBuffer(document, undefined, document.FontTable.fontOptionsWithKey.map(fontTable));
}
