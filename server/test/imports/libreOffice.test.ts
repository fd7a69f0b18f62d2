import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { registerAdmin } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { hasSamples, sample, samplePath } from './samples';
import { contentOf, importFile } from './support';

vi.setConfig({ testTimeout: 180_000 });
const server = sharedTestServer();
const newAdmin = () => registerAdmin(server.url, { timeZone: 'Europe/Amsterdam' });

test('a workbook that LibreOffice saved: titles, date and time cells, formulas and merged cells', async () => {
  const admin = await newAdmin();
  const workbook = await readFile(new URL('registers/libreoffice.xlsx', import.meta.url));
  expect(await importFile(admin, workbook)).toMatchObject({
    created: 3,
    failed: 0,
    sheetsRead: ['2024 & eerder', '2025'],
  });
  expect(await contentOf(admin)).toMatchObject([
    {
      occurredAt: '2024-03-15T13:30:00.000Z',
      description: 'Hand bekneld\nbij het café',
      people: [{}, {}],
      keptColumns: [{ heading: 'Ploeg', text: 'Nacht' }],
    },
    { occurredAt: '2025-06-30T22:00:00.000Z', site: 'Kade', anyoneHurt: 'no' },
    { occurredAt: '2025-07-01T06:05:00.000Z', site: 'Kade', title: 'Buis gevallen', people: [] },
  ]);
});

const isInstalled = !spawnSync('soffice', ['--version']).error;

test.skipIf(!isInstalled || !hasSamples)(
  'registers that LibreOffice saves again give the same (skipped where soffice or the sample registers are absent)',
  async () => {
    const folder = await mkdtemp(path.join(tmpdir(), 'registers-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const names = ['sheet-per-year.xlsx', 'counts-and-extras.csv'];
    const profile = `-env:UserInstallation=${pathToFileURL(path.join(folder, 'profile'))}`;
    const convert = ['--headless', '--convert-to', 'xlsx', '--outdir', folder];
    await promisify(execFile)('soffice', [profile, ...convert, ...names.map(samplePath)]);
    for (const name of names) {
      const [original, saved] = [await newAdmin(), await newAdmin()];
      const { created } = await importFile(original, sample(name));
      const workbook = await readFile(path.join(folder, `${path.parse(name).name}.xlsx`));
      await importFile(saved, workbook);
      expect(await contentOf(saved)).toEqual(await contentOf(original));
      expect(await importFile(original, workbook)).toMatchObject({ changed: 0, duplicates: created });
    }
  },
);
