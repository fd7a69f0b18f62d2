import { blankReport, withValues } from '@incident/core/report/input';
import { describe, expect, jest, test } from '@jest/globals';
import { Directory, Paths } from 'expo-file-system';
import {
  empty,
  filesIn,
  launch,
  launchSignedIn,
  ownFiles,
  server,
  settle,
  TOKEN,
  type App,
} from './support/app';
import { phone } from './support/phone';

const ID = '00000000-0000-4000-8000-00000000000a';
const stored = () => [...phone.storage.values()].join();
const ownPhotos = () => ownFiles().map((file) => file.textSync());

async function attach(app: App, contents: string[], room = 10) {
  phone.toPick = contents;
  const picked = await app.choosePhotos('library', room);
  return picked === 'denied' ? [picked] : app.keepPhotos(picked, room, (path) => app.addPhoto(ID, path));
}

async function beginReport(...photos: string[]) {
  const app = await launchSignedIn();
  app.openReport(blankReport(ID, Date.now()));
  app.changeReport(ID, (report) => withValues(report, { title: 'Clamp fell', category: 'safety' }));
  await attach(app, photos);
  await settle();
  return app;
}

describe('photos', () => {
  test('are scaled down but never up, and leave no original or bitmap behind', async () => {
    await beginReport('4000x3000', '3024x4032', '800x600');
    expect(ownPhotos()).toEqual(['1600x1200', '1200x1600', '800x600']);
    expect([filesIn(Paths.cache), phone.heldBitmaps]).toEqual([[], 0]);
  });

  test('a file that is no image stops no other and takes no room', async () => {
    const app = await beginReport();
    expect(await attach(app, ['text', '10x10', '20x20', '30x30'], 2)).toEqual(['notAnImage', 'tooMany']);
    expect([ownPhotos(), phone.heldBitmaps]).toEqual([['10x10', '20x20'], 0]);
  });

  test('one that is still over 10 MB is refused', async () => {
    const app = await beginReport();
    phone.encodedBytes = 10 * 1024 * 1024 + 1;
    expect(await attach(app, ['4000x3000'])).toEqual(['tooLarge']);
    expect(ownPhotos()).toEqual([]);
  });

  test('one that is still being prepared when Report is tapped goes along', async () => {
    const app = await beginReport();
    phone.toPick = ['4000x3000'];
    const picked = await app.choosePhotos('camera', 10);
    if (picked !== 'denied') void app.keepPhotos(picked, 10, (path) => app.addPhoto(ID, path));
    await app.submitReport(ID, 'reported');
    expect(app.currentRecords().get('incident', ID)?.photoPaths).toHaveLength(1);
  });

  test('upload after the system has emptied the cache', async () => {
    await (await beginReport('4000x3000')).submitReport(ID, 'reported');
    empty(Paths.cache);
    server.reachable = true;
    await (await launch()).syncNow();
    expect(server.uploads).toEqual([{ content: '1600x1200', authorization: `Bearer ${TOKEN}` }]);
  });

  test('upload after an update has moved the documents folder', async () => {
    await (await beginReport('4000x3000')).submitReport(ID, 'reported');
    expect(stored()).not.toContain('file:');
    const moved = new Directory('file:///mock/after-update/');
    moved.create({ intermediates: true });
    await new Directory(Paths.document, 'media').move(moved);
    const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    server.reachable = true;
    await (await launch()).syncNow();
    documents.mockRestore();
    expect(server.uploads.map(({ content }) => content)).toEqual(['1600x1200']);
  });
});

describe('the form', () => {
  test('comes back after a kill with its text and photos, and discarding removes both', async () => {
    await beginReport('4000x3000');
    const app = await launch();
    const { title, photoPaths = [] } = app.unfinishedReport(ID)?.values ?? {};
    expect([title, photoPaths.length]).toEqual(['Clamp fell', 1]);
    await app.discardReport(ID);
    expect([stored().includes('Clamp'), ownPhotos()]).toEqual([false, []]);
  });

  test('saved twice with an autosave pending is one incident, and is not offered again', async () => {
    const app = await beginReport();
    app.changeReport(ID, (report) => withValues(report, { description: 'Level 3' }));
    await Promise.all([app.submitReport(ID, 'reported'), app.submitReport(ID, 'reported')]);
    await settle();
    const next = await launch();
    expect(next.currentRecords().list('incident')).toMatchObject([{ id: ID, description: 'Level 3' }]);
    expect(next.unfinishedReport(ID)).toBeUndefined();
  });

  test('is not offered again after a kill between saving and clearing up', async () => {
    const app = await beginReport();
    const beforeSaving = [...phone.storage];
    await app.submitReport(ID, 'reported');
    await settle();
    phone.storage = new Map([...beforeSaving, ...phone.storage]);
    expect((await launch()).unfinishedReport(ID)).toBeUndefined();
  });
});

describe('the token', () => {
  test('is in the keychain only, and signing out removes it', async () => {
    await launchSignedIn();
    expect([[...phone.keychain.values()], stored().includes(TOKEN)]).toEqual([[TOKEN], false]);
    const app = await launch();
    expect(app.useSession.getState().status).toBe('signedIn');
    await app.signOut();
    expect(phone.keychain.size).toBe(0);
  });

  test('that cannot be read leads to Sign in, and the queue survives', async () => {
    await (await beginReport()).submitReport(ID, 'reported');
    phone.keychainIsReadable = false;
    const app = await launch();
    expect(app.useSession.getState().status).toBe('signedOut');
    server.reachable = true;
    await app.signIn('sam@example.test', 'a password');
    await app.syncNow();
    expect(server.changes.map(({ recordId }) => recordId)).toEqual([ID]);
  });
});
