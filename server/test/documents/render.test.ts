import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { documentFormats, type Block, type DocumentFormat } from '../../src/foundation/documents/model';
import renderDocument from '../../src/foundation/documents/render.worker';
import { readDocument } from '../support/documents';

async function roundTrip(format: DocumentFormat, ...blocks: Block[]) {
  const model = { title: 'Report', language: 'en', footer: 'Acme', blocks };
  return readDocument(await renderDocument({ model, format }), format);
}

const paragraph = (text: string): Block => ({ type: 'paragraph', text });
const drawing = (content: string): Block => ({
  type: 'svg',
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="50">${content}</svg>`,
  width: 200,
  height: 50,
  description: 'Chart',
});

describe.each(documentFormats)('a %s document', (format) => {
  it('prints letters beyond Western European ones', async () => {
    const names = 'Łukasz Żółć, Şükrü Ağaoğlu, Ștefan, Nguyễn, Дмитрий, Νίκος';
    expect((await roundTrip(format, paragraph(names))).text).toContain(names);
  });

  it('keeps markup as text and drops control characters', async () => {
    const { text } = await roundTrip(format, paragraph('<b>a</b> &amp; </w:t>\u0007 {x}'));
    expect(text).toContain('<b>a</b> &amp; </w:t> {x}');
  });

  it('holds fields, tables, drawings and photos of any format', async () => {
    const plain = (background: string) =>
      sharp({ create: { width: 80, height: 60, channels: 3, background } });
    const photos = await Promise.all(
      [plain('red').jpeg(), plain('blue').webp()].map((one) => one.toBuffer()),
    );
    const { text, images } = await roundTrip(
      format,
      { type: 'fields', fields: [] },
      { type: 'fields', fields: [{ label: 'Site', value: 'North' }] },
      { type: 'table', columns: [{ label: 'Month' }, { label: 'Total' }], rows: [['May', '4']] },
      { type: 'heading', text: 'Photos' },
      { type: 'images', images: photos.map((bytes) => ({ bytes, description: 'Photo' })) },
      drawing('<rect width="20" height="20"/>'),
    );
    expect(text).toContain('Site North Month Total May 4 Photos');
    expect(images).toBe(format === 'pdf' ? 2 : 3);
  });
});

describe('a PDF', () => {
  it('shows a placeholder for a script that its font lacks', async () => {
    expect((await roundTrip('pdf', paragraph('By 王伟 and Jan'))).text).toContain('By □□ and Jan');
  });

  it('numbers its pages', async () => {
    const { text } = await roundTrip('pdf', paragraph('line\n'.repeat(80)));
    expect(text).toContain('Acme 1 / 2');
    expect(text).toContain('Acme 2 / 2');
  });
});
