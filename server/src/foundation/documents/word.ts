import {
  BorderStyle,
  Document,
  Footer,
  HeadingLevel,
  ImageRun,
  Packer,
  PageBreak,
  PageNumber,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type IRunOptions,
} from 'docx';
import sharp from 'sharp';
import { colours } from './colours';
import {
  A4,
  CELL_PADDING,
  MARGIN,
  PHOTO_GAP,
  columnWidths,
  contentWidth,
  fieldColumns,
  fit,
  fontSizes,
  photoRows,
  printableLines,
  type Size,
} from './layout';
import type { Block, Column, DocumentModel } from './model';

// Word measures lengths in twentieths of a point, type in half points and pictures in 96ths of an inch.
const twips = (points: number) => Math.round(points * 20);
const type = (points: number, color: string) => ({ size: points * 2, color });
const pixels = ({ width, height }: Size) => ({ width: (width * 4) / 3, height: (height * 4) / 3 });
const oneLine = (text: string) => printableLines(text).join(' ');
const altText = (description: string) => ({ name: oneLine(description), description: oneLine(description) });

function runs(text: string, style: IRunOptions = {}): TextRun[] {
  return printableLines(text).map((line, index) => new TextRun({ ...style, text: line, break: index && 1 }));
}

function table(columns: Column[], rows: string[][], width: number, emphasis: 'header' | 'labels') {
  if (rows.length === 0) return [];
  const widths = columnWidths(columns, width).map(twips);
  const rule = { style: BorderStyle.SINGLE, size: 4, color: colours.rule };
  const row = (cells: string[], isHeader: boolean) =>
    new TableRow({
      tableHeader: isHeader || undefined,
      children: columns.map(({ align }, index) => {
        const color = emphasis === 'labels' && index === 0 ? colours.muted : undefined;
        const children = runs(cells[index] ?? '', { bold: isHeader, color });
        return new TableCell({
          width: { size: widths[index]!, type: WidthType.DXA },
          shading: isHeader ? { fill: colours.shade } : undefined,
          children: [new Paragraph({ alignment: align, children })],
        });
      }),
    });
  return [
    new Table({
      layout: TableLayoutType.FIXED,
      width: { size: twips(width), type: WidthType.DXA },
      columnWidths: widths,
      borders: { ...TableBorders.NONE, bottom: rule, insideHorizontal: rule },
      margins: { top: twips(3), bottom: twips(3), left: twips(CELL_PADDING), right: twips(CELL_PADDING) },
      rows: rows.map((cells, index) => row(cells, emphasis === 'header' && index === 0)),
    }),
    // Word joins two tables that touch.
    new Paragraph({ spacing: { line: twips(6), lineRule: 'exact' } }),
  ];
}

async function draw(block: Block, width: number): Promise<(Paragraph | Table)[]> {
  switch (block.type) {
    case 'heading': {
      const heading = block.level === 2 ? HeadingLevel.HEADING_2 : HeadingLevel.HEADING_1;
      return [new Paragraph({ heading, keepNext: true, children: runs(block.text) })];
    }
    case 'paragraph': {
      const children = runs(block.text, { color: block.muted ? colours.muted : undefined });
      return [new Paragraph({ spacing: { after: twips(6) }, children })];
    }
    case 'pageBreak':
      return [new Paragraph({ children: [new PageBreak()] })];
    case 'fields': {
      const rows = block.fields.map(({ label, value }) => [label, value]);
      return table(fieldColumns, rows, width, 'labels');
    }
    case 'table':
      return table(block.columns, [block.columns.map(({ label }) => label), ...block.rows], width, 'header');
    case 'images':
      return (await photoRows(block.images, width)).map((row) => {
        const children = row.flatMap((photo) => [
          new ImageRun({
            type: 'jpg',
            data: photo.jpeg,
            transformation: pixels(photo),
            altText: altText(photo.description),
          }),
          new TextRun('   '),
        ]);
        return new Paragraph({ spacing: { after: twips(PHOTO_GAP) }, children });
      });
    case 'svg': {
      const data = Buffer.from(printableLines(block.svg).join('\n'));
      const drawing = new ImageRun({
        type: 'svg',
        data,
        fallback: { type: 'png', data: await sharp(data, { density: 200 }).png().toBuffer() },
        transformation: pixels(fit(block, width)),
        altText: altText(block.description),
      });
      return [new Paragraph({ spacing: { after: twips(8) }, children: [drawing] })];
    }
  }
}

/** Word finds a font for any script by itself, so its text needs no placeholders. */
export async function renderWord(model: DocumentModel): Promise<Buffer> {
  const width = contentWidth(model);
  const children: (Paragraph | Table)[] = [
    new Paragraph({ heading: HeadingLevel.TITLE, children: runs(model.title) }),
    new Paragraph({
      spacing: { before: twips(2), after: twips(10) },
      children: runs(model.subtitle ?? '', { color: colours.muted }),
    }),
  ];
  for (const block of model.blocks) children.push(...(await draw(block, width)));

  const small = type(fontSizes.footer, colours.muted);
  const footer = new Paragraph({
    tabStops: [{ type: 'right', position: twips(width) }],
    children: [
      ...runs(model.footer, small),
      new TextRun({ ...small, children: [new Tab()] }),
      ...[PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES].map(
        (part) => new TextRun({ ...small, children: [part] }),
      ),
    ],
  });
  const heading = (level: 1 | 2, before: number) => ({
    run: { ...type(fontSizes[level], colours.heading), bold: true },
    paragraph: { spacing: { before: twips(before), after: twips(4) } },
  });
  const margin = twips(MARGIN);
  return Packer.toBuffer(
    new Document({
      title: oneLine(model.title),
      creator: oneLine(model.footer),
      styles: {
        default: {
          document: {
            run: {
              ...type(fontSizes.body, colours.body),
              font: 'Arial',
              language: { value: model.language },
            },
          },
          title: { run: { ...type(fontSizes.title, colours.title), bold: true } },
          heading1: heading(1, 14),
          heading2: heading(2, 8),
        },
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
          footers: { default: new Footer({ children: [footer] }) },
          children,
        },
      ],
    }),
  );
}
