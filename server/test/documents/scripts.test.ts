import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { Block, DocumentFormat } from '../../src/foundation/documents/model';
import renderDocument from '../../src/foundation/documents/render.worker';
import { orderedLines } from '../../src/foundation/documents/typeset';
import { readDocument, readPlacedLines, readWordPart } from '../support/documents';

const render = (format: DocumentFormat, ...blocks: Block[]) =>
  renderDocument({ model: { title: 'Report', language: 'en', footer: 'Acme', blocks }, format });
const paragraph = (text: string): Block => ({ type: 'paragraph', text });

describe('a line, from left to right', () => {
  const placed = (line: string, width = 1000) =>
    orderedLines(line, { width, size: 10 }).map((runs) => runs.map(({ text }) => text).join('|'));

  // The orders are worked out by hand from the Unicode bidirectional algorithm.
  it.each([
    ['سقط من السقالة', 'السقالة| |من| |سقط'],
    ['سقط 4.5 متر.', '.|متر| |4|.|5| |سقط'],
    ['رقم ١٢٣', '١|٢|٣| |رقم'],
    ['السقالة (الطابق)', '(|الطابق|)| |السقالة'],
    ['وقال Jan Bos للجميع', 'للجميع| |Jan| |Bos| |وقال'],
    ['علي حسن viel van de steiger', 'حسن| |علي| |viel| |van| |de| |steiger'],
    ['خطر 🚧 هنا', 'هنا| |🚧| |خطر'],
  ])('%s', (line, expected) => expect(placed(line)).toEqual([expected]));

  it('is broken before it is turned, so that the first words stay on the first line', () => {
    expect(placed('سقط من السقالة', 45)).toEqual(['من| |سقط', 'السقالة']);
  });

  it('loses no letter of a word that is wider than its column', () => {
    const lines = placed('ب'.repeat(300), 50);
    expect(lines.length).toBeGreaterThan(5);
    expect(lines.join('').replaceAll('|', '')).toBe('ب'.repeat(300));
  });
});

describe('a PDF', () => {
  it('prints Arabic and emoji, with no placeholder', async () => {
    const { text } = await readDocument(await render('pdf', paragraph('By حسن 👍🏽 ⚠️ 🇳🇱 1️⃣')), 'pdf');
    expect(text).toContain('حسن');
    expect(text).toContain('👍');
    expect(text).not.toContain('□');
  });

  it('starts an Arabic sentence at the right, and leaves a name in its column', async () => {
    const bytes = await render('pdf', paragraph('حسن'), paragraph('سقط '.repeat(11).trim()));
    const [name, sentence] = (await readPlacedLines(bytes)).filter(({ text }) => /حسن|سقط/.test(text));
    expect(name!.left).toBeLessThan(60);
    expect(sentence!.left).toBeGreaterThan(300);
  });
});

describe('a Word file', () => {
  it('marks right-to-left paragraphs and runs, and leaves the others be', async () => {
    const xml = readWordPart(await render('docx', paragraph('قال Jan للجميع')), 'word/document.xml');
    expect(xml.match(/<w:bidi\/>/g)).toHaveLength(1);
    const turned = [...xml.matchAll(/<w:rtl\/><\/w:rPr><w:t [^>]*>([^<]*)/g)].map(([, text]) => text);
    expect(turned).toEqual(['قال ', ' للجميع']);
  });

  it('carries a font for emoji only when it has any', async () => {
    const fonts = async (text: string) =>
      readWordPart(await render('docx', paragraph(text)), 'word/fontTable.xml');
    expect(await fonts('Stop 🚧')).toMatch(/w:fontKey="\{[\dA-F-]{36}\}"/);
    expect(await fonts('Stop 1 ©')).not.toContain('fontKey');
  });

  it('gives each shading a pattern and each picture an id of its own, as OOXML demands', async () => {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const images = ['a', 'b', 'c'].map((description) => ({ bytes, description }));
    const xml = readWordPart(await render('docx', { type: 'images', images }), 'word/document.xml');
    expect(xml.match(/<w:shd [^>]*>/g)).toEqual([expect.stringContaining('w:val="clear"')]);
    expect(new Set(xml.match(/docPr id="\d+"/g)).size).toBe(3);
  });
});
