import { randomUUID } from 'node:crypto';
import { blankReport, withValues } from '@incident/core/report/input';
import { describe, expect, jest, test } from '@jest/globals';
import {
  launch,
  launchSignedIn,
  orgId,
  ownFiles,
  server,
  settle,
  spareFiles,
  uid,
  type App,
} from './support/app';
import { phone } from './support/phone';

const COLLEAGUE = '00000000-0000-4000-8000-000000000003';
const stored = () => [...phone.storage.values(), ...spareFiles().map((file) => file.textSync())];
const markers = () =>
  [
    ...new Set(
      stored()
        .join()
        .match(/MARK-\w+/g),
    ),
  ].sort();
const titlesSent = () => server.changes.map(({ fields }) => fields?.title);

async function write(app: App, title: string, { finish = true, photo = '', unsafeSituation = false } = {}) {
  const id = randomUUID();
  app.openReport({ ...blankReport(id, Date.now()), unsafeSituation });
  app.changeReport(id, (report) => withValues(report, { title, category: 'safety' }));
  phone.toPick = photo ? [photo] : [];
  const picked = await app.choosePhotos('library', 10);
  if (picked !== 'denied') await app.keepPhotos(picked, 10, (path) => app.addPhoto(id, path));
  if (finish) await app.submitReport(id, 'reported');
  await settle();
  return id;
}

async function signInAs(app: App, member: string) {
  Object.assign(server, { uid: member, refusal: undefined, news: {} });
  await app.signIn('sam@example.test', 'a password');
  await settle();
  await app.syncNow();
}

/** A member with a pulled record and sent, unsent and unfinished work, whose sign-in the server then refuses. */
async function afterRefusal(code: 'unauthorized' | 'deactivated' = 'unauthorized') {
  server.reachable = true;
  server.news = { sites: [{ id: randomUUID(), orgId, version: 1, name: 'MARK-site' }] };
  const app = await launchSignedIn();
  await write(app, 'MARK-sent', { photo: '10x10' });
  await app.syncNow();
  server.reachable = false;
  await write(app, 'MARK-unsent');
  await write(app, 'MARK-unfinished', { finish: false });
  expect(markers()).toHaveLength(4);
  Object.assign(server, { reachable: true, refusal: code, uploads: [] });
  await app.syncNow();
  await settle();
  return app;
}

describe('after a sign-in has ended', () => {
  test('nothing stored can be reached, also after a restart without a network', async () => {
    const expectLocked = (app: App) => {
      expect(app.useSession.getState()).toMatchObject({ status: 'signedOut', lapsed: { waiting: 1 } });
      const records = app.currentRecords();
      expect([records.list('site'), records.list('incident'), app.unfinishedReports()]).toEqual([[], [], []]);
      expect(markers()).toEqual(['MARK-sent', 'MARK-unfinished', 'MARK-unsent']);
    };
    expectLocked(await afterRefusal());
    server.reachable = false;
    expectLocked(await launch());
  });

  test('an unsafe situation that is reported meanwhile can be claimed, with its photo', async () => {
    const app = await afterRefusal();
    const id = await write(app, 'Loose railing', { photo: '10x10', unsafeSituation: true });
    await signInAs(app, COLLEAGUE);
    expect(await app.listUnsignedReports()).toMatchObject([{ id, isReported: true }]);
    await app.claimReport(id);
    await app.syncNow();
    expect(server.changes.at(-1)).toMatchObject({ entity: 'observation', recordId: id });
    expect([server.uploads.length, await app.listUnsignedReports()]).toEqual([1, []]);
  });

  test('the work waits for its owner, whoever signs in first', async () => {
    const app = await afterRefusal();
    await signInAs(app, COLLEAGUE);
    expect([titlesSent(), app.unfinishedReports()]).toEqual([['MARK-sent'], []]);
    await app.signOut();
    expect(markers()).toContain('MARK-sent');
    await signInAs(app, uid);
    expect([titlesSent(), app.unfinishedReports().length]).toEqual([['MARK-sent', 'MARK-unsent'], 1]);
  });

  test('a new report goes, with its photo, only when someone says that it is theirs', async () => {
    const id = await write(await afterRefusal(), 'MARK-unsigned', { photo: '20x20' });
    const app = await launch();
    await signInAs(app, uid);
    expect(await app.listUnsignedReports()).toMatchObject([{ id, isReported: true }]);
    expect(JSON.stringify(await app.listUnsignedReports())).not.toContain('MARK');
    await app.declineReports([id]);
    expect(await app.listUnsignedReports()).toEqual([]);
    expect(titlesSent()).not.toContain('MARK-unsigned');

    await app.signOut();
    await signInAs(app, COLLEAGUE);
    expect(await app.listUnsignedReports()).toHaveLength(1);
    await Promise.all([app.claimReport(id), app.claimReport(id)]);
    await app.syncNow();
    expect(titlesSent()).toEqual(['MARK-sent', 'MARK-unsent', 'MARK-unsigned']);
    expect(server.uploads.map(({ content }) => content)).toEqual(['20x20']);
    await app.signOut();
    expect([markers(), ownFiles()]).toEqual([['MARK-unfinished'], []]);
  });

  test('a form that was left unfinished is offered too, and a full storage loses nothing', async () => {
    const app = await afterRefusal();
    const id = await write(app, 'MARK-left', { finish: false, photo: '20x20' });
    await signInAs(app, COLLEAGUE);
    phone.storageIsFull = () => true;
    await expect(app.claimReport(id)).rejects.toMatchObject({ problem: { code: 'storage_full' } });
    phone.storageIsFull = () => false;
    await app.claimReport(id);
    const { title, photoPaths = [] } = app.unfinishedReport(id)?.values ?? {};
    expect([title, await app.fetchMedia(photoPaths[0]!)]).toEqual(['MARK-left', expect.any(String)]);
    expect(await app.listUnsignedReports()).toEqual([]);
  });

  test('the log goes after its 30 days', async () => {
    await afterRefusal();
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * 24 * 3600_000);
    await (await launch()).checkEndedSignIns();
    later.mockRestore();
    expect(markers()).toEqual(['MARK-unfinished', 'MARK-unsent']);
  });
});

describe('a deactivated member’s device keeps only what was saved and never sent', () => {
  const left = () => [markers(), ownFiles()];

  test('when it hears so at once', async () => {
    const app = await afterRefusal('deactivated');
    expect([...left(), phone.keychain.size]).toEqual([['MARK-unsent'], [], 0]);
    expect(app.useSession.getState()).toMatchObject({
      status: 'signedOut',
      lapsed: false,
      deactivated: { unsent: 1 },
    });
  });

  test('when it had heard earlier that the sign-in was over', async () => {
    await afterRefusal();
    server.refusal = 'deactivated';
    const app = await launch();
    await settle();
    expect([...left(), phone.keychain.size]).toEqual([['MARK-unsent'], [], 0]);
    expect(app.useSession.getState()).toMatchObject({ status: 'signedOut', lapsed: false });
  });

  test('when a colleague has taken it over, who stays signed in', async () => {
    const app = await afterRefusal();
    await signInAs(app, COLLEAGUE);
    server.refusal = 'deactivated';
    await app.checkEndedSignIns();
    expect([...left(), app.useSession.getState().status]).toEqual([['MARK-unsent'], [], 'signedIn']);
  });
});
