import type { Content, CustomTableLayout, TableCell } from 'pdfmake';
import { colours } from './colours';
import { drawable, wrappable } from './font';
import {
  CELL_PADDING,
  MARGIN,
  PHOTO_GAP,
  columnWidths,
  contentWidth,
  fieldColumns,
  fit,
  fontSizes,
  photoRows,
} from './layout';
import type { Block, Column, DocumentModel } from './model';
import { pdfmake } from './pdfmake';

const ruled: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => colours.rule,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 3,
  paddingBottom: () => 3,
};

// Fixed widths make pdfmake break a word that is too long; '*' would widen the table off the page.
function table(columns: Column[], body: TableCell[][], width: number, headerRows: number): Content {
  const widths = columnWidths(columns, width).map((column) => column - 2 * CELL_PADDING);
  return body.length === 0 ? [] : { table: { widths, body, headerRows }, layout: ruled, marginBottom: 8 };
}

async function draw(block: Block, width: number): Promise<Content> {
  switch (block.type) {
    case 'heading': {
      const level = block.level ?? 1;
      return {
        text: wrappable(block.text),
        headlineLevel: level,
        fontSize: fontSizes[level],
        bold: true,
        color: colours.heading,
        margin: [0, level === 1 ? 14 : 8, 0, 4],
      };
    }
    case 'paragraph':
      return {
        text: wrappable(block.text),
        color: block.muted ? colours.muted : colours.body,
        marginBottom: 6,
      };
    case 'pageBreak':
      return { text: '', pageBreak: 'after' };
    case 'fields': {
      const rows = block.fields.map(({ label, value }) => [
        { text: wrappable(label), color: colours.muted },
        { text: wrappable(value) },
      ]);
      return table(fieldColumns, rows, width, 0);
    }
    case 'table': {
      const header = block.columns.map(({ label, align }) => ({
        text: wrappable(label),
        alignment: align,
        bold: true,
        fillColor: colours.shade,
      }));
      const rows = block.rows.map((row) =>
        block.columns.map(({ align }, index) => ({ text: wrappable(row[index] ?? ''), alignment: align })),
      );
      return table(block.columns, [header, ...rows], width, 1);
    }
    case 'images':
      return (await photoRows(block.images, width)).map((row) => ({
        columns: row.map((photo) => ({
          image: `data:image/jpeg;base64,${photo.jpeg.toString('base64')}`,
          width: photo.width,
          height: photo.height,
        })),
        columnGap: PHOTO_GAP,
        unbreakable: true,
        marginBottom: PHOTO_GAP,
      }));
    case 'svg':
      return { svg: drawable(block.svg), font: 'Inter', ...fit(block, width), marginBottom: 8 };
  }
}

/** A heading this far down the page would be parted from what it announces. */
const LAST_HEADING_POSITION = 0.9;

export async function renderPdf(model: DocumentModel): Promise<Buffer> {
  const width = contentWidth(model);
  const content: Content[] = [
    { text: wrappable(model.title), fontSize: fontSizes.title, bold: true, color: colours.title },
    { text: wrappable(model.subtitle ?? ''), color: colours.muted, margin: [0, 2, 0, 10] },
  ];
  let heading: Content | undefined;
  for (const block of model.blocks) {
    const drawn = await draw(block, width);
    if (heading && (block.type === 'images' || block.type === 'svg')) {
      // A picture cannot be split, so its heading moves to the next page with it.
      const [first = [], ...rest] = [drawn].flat();
      content.splice(-1, 1, { stack: [heading, first], unbreakable: true }, ...rest);
    } else {
      content.push(drawn);
    }
    heading = block.type === 'heading' ? drawn : undefined;
  }
  return pdfmake
    .createPdf({
      info: { title: model.title },
      language: model.language,
      pageSize: 'A4',
      pageOrientation: model.landscape ? 'landscape' : 'portrait',
      pageMargins: MARGIN,
      defaultStyle: { font: 'Inter', fontSize: fontSizes.body, color: colours.body, lineHeight: 1.15 },
      content,
      pageBreakBefore: (node) =>
        node.headlineLevel !== undefined && node.startPosition.verticalRatio > LAST_HEADING_POSITION,
      footer: (page, pages) => ({
        columns: [
          { text: wrappable(model.footer), width: width - 50 },
          { text: `${page} / ${pages}`, alignment: 'right' },
        ],
        fontSize: fontSizes.footer,
        color: colours.muted,
        margin: [MARGIN, 16, MARGIN, 0],
      }),
    })
    .getBuffer();
}
