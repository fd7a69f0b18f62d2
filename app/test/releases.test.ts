import { Buffer } from 'node:buffer';
import { describe, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import type { StoredDevice } from '../../server/test/releases/stored';
import { launch, server } from './support/app';
import { phone } from './support/phone';

const { readdirSync } = jest.requireActual<typeof import('node:fs')>('node:fs');
const root = `${__dirname}/../../server/test/releases`;
const releases = readdirSync(root).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

/** The names are spelled out, since they are where installed apps have their data. */
function putOnPhone({ serverUrl, signedIn: { token, ...account }, scope, storage, files }: StoredDevice) {
  phone.storage.set('session/signIn', JSON.stringify({ serverUrl, account }));
  phone.keychain.set(`token.${scope}`, token);
  for (const [key, value] of Object.entries(storage)) phone.storage.set(`${scope}/${key}`, value);
  const folder = new Directory(Paths.document, 'media', scope);
  folder.create({ intermediates: true, idempotent: true });
  for (const [id, { content }] of Object.entries(files)) {
    new File(folder, `${id}.media`).write(new Uint8Array(Buffer.from(content, 'base64')));
  }
}

describe.each(releases)('a phone that ran release %s', (release) => {
  const stored = jest.requireActual<StoredDevice>(`${root}/${release}/device.json`);
  const { synced, queued, unfinished } = stored.ids;

  test('is still signed in, shows its records and its unfinished form, and sends its work', async () => {
    putOnPhone(stored);
    const app = await launch();
    expect(app.useSession.getState()).toMatchObject({ status: 'signedIn', lapsed: false });
    expect(app.currentRecords().get('incident', synced)).toMatchObject({
      number: 4,
      description: 'Edited offline',
    });
    expect(app.unfinishedReport(unfinished)?.values).toMatchObject({
      title: 'Still being typed',
      photoPaths: [expect.any(String)],
    });

    server.reachable = true;
    await app.syncNow();
    expect(server.changes.map(({ recordId }) => recordId)).toEqual(expect.arrayContaining([synced, queued]));
    expect(server.uploads).toMatchObject([{ authorization: `Bearer ${stored.signedIn.token}` }]);
  });

  test('with a newer format, is refused and left as it is', async () => {
    const device = JSON.stringify({ ...JSON.parse(stored.storage.device ?? ''), format: 999 });
    putOnPhone({ ...stored, storage: { ...stored.storage, device } });
    const before = new Map(phone.storage);
    const { status, problem } = (await launch()).useSession.getState();
    expect([status, problem?.code]).toEqual(['unreadable', 'app_outdated']);
    phone.storage.delete('hasSpares');
    expect(phone.storage).toEqual(before);
  });
});
