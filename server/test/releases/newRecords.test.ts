// What the samples hold since release 0.2.0, written out from fill.ts.
import { DAY } from '@incident/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { restore } from '../../src/commands/restore';
import { scratchFolder, serve, settingsOf } from '../operations/support';
import { codeAt } from '../support/authenticator';
import { Client, TestMember, testPassword } from '../support/client';
import { guestReport, receiptHolder } from '../support/guest';
import { fileOf, readStored, storeOf } from './open';
import type { Expected } from './stored';

const release = '0.2.0';
const stored: Expected = readStored(release, 'expected.json');
const clockAhead = stored.writtenAt + DAY - Date.now();
const now = () => Date.now() + clockAhead;

const sources = {
  store: () => storeOf(fileOf(release, 'data.tar.gz')),
  async backup() {
    const env = { DATA_DIR: await scratchFolder() };
    await restore(settingsOf(env), fileOf(release, 'backup.tar.gz'));
    return env;
  },
};

describe.each(Object.entries(sources))('from the %s of 0.2.0', (_name, open) => {
  const start = async () => (await serve(await open(), now)).url;
  const signIn = (url, signedIn) => new TestMember(url, signedIn).login();

  test('the investigation is whole, and the erased name stays erased', async () => {
    const admin = await signIn(await start(), stored.admin);
    const { records } = await admin.pull();
    expect(records).toMatchObject({
      causes: [{ text: 'No inspection plan', factor: 'procedures' }],
      moments: [{ happenedAt: '2026-06-15T08:25:00.000Z', text: 'Climbed with a gutter section' }],
      statements: [{ witnessName: 'Eva Bos', text: expect.stringMatching(/held the ladder\.$/) }],
      documents: [{ documentType: 'permit', title: 'Roof permit' }],
      inquiries: [{ investigatedBy: 'employer', letterOn: '2026-06-17' }],
      signoffs: [{ ownerUid: admin.uid, signed: true }],
      reviews: [{ firstMonth: '2026-01', lastMonth: '2026-06', conclusions: 'Ladders are the main risk.' }],
      contacts: [{ role: 'first_aider', name: 'Fen de Wit', phone: '010 123 4567' }],
    });
    const history = await admin.ok('GET', `/incidents/${records.causes[0].incidentId}/history`);
    expect(JSON.stringify([records, history])).not.toContain('Kramer');
    expect(await admin.ok('GET', '/privacy/retention')).toEqual({ years: 40 });
  });

  test('the supervisor sees their site, without injuries or statements', async () => {
    const supervisor = await signIn(await start(), stored.supervisor);
    const { incidents, injuries, statements } = (await supervisor.pull()).records;
    expect(incidents.toSorted((a, b) => a.number - b.number)).toMatchObject([
      { title: 'Łukasz fell from a ladder' },
      { title: 'Cut by a steel strap', acknowledgedBy: supervisor.uid },
    ]);
    expect([injuries, statements]).toEqual([[], []]);
  });

  test('the poster takes reports, and the guest still reads their thread', async () => {
    const url = await start();
    const { messages } = (await receiptHolder(url, stored.receipt).status()).body;
    expect(messages.toSorted((a, b) => a.from.localeCompare(b.from))).toMatchObject([
      { from: 'guest', text: 'The one at gate 2' },
      { from: 'team', text: 'Which pallet?' },
    ]);
    const path = `/guest/${stored.posterToken}/reports`;
    expect(await new Client(url).ok('POST', path, guestReport())).toMatchObject({ number: 6 });
  });

  test('the authenticator is still asked for, and its codes and a recovery code work', async () => {
    const client = new Client(await start());
    const { email, key, recoveryCode } = stored.twoFactor;
    const login = async (code?: string) =>
      (await client.request('POST', '/auth/login', { email, password: testPassword, code })).body;
    expect(await login()).toMatchObject({ error: { code: 'code_required' } });
    for (const code of [codeAt(key, now()), recoveryCode])
      expect(await login(code)).toMatchObject({ member: { role: 'coordinator' } });
  });
});
