import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Change } from '@incident/core/sync/protocol';
import { randomLcg } from 'd3-random';
import { expect, onTestFinished, test } from 'vitest';
import { buildBundle } from './support/bundle';
import { changeOf, incidentFields, registerAdmin } from './support/client';
import { testPhoto } from './support/photos';
import { startServerProcess } from './support/process';
import { createStore } from './support/store';

const kills = 50;

test(
  `nothing acknowledged is lost when the process is killed ${kills} times under writes`,
  { timeout: 600_000 },
  async () => {
    const [store, bundle, photos] = await Promise.all([
      createStore(),
      buildBundle(),
      Promise.all([0, 1, 2].map((seed) => testPhoto({ seed }))),
    ]);
    let server = await startServerProcess(store.env, bundle);
    onTestFinished(async () => {
      await server.kill('SIGKILL');
      await store.remove();
    });
    const admin = await registerAdmin(server.url);
    const random = randomLcg(9);
    const numbers = new Map<string, number | undefined>();
    const edited: string[] = [];
    const uploaded = new Map<string, Buffer>();
    /** Sent without an answer. Only these are ever sent again, so a lost acknowledged write stays lost. */
    const unanswered = new Set<Change>();

    async function send(change: Change) {
      unanswered.add(change);
      const result = await admin.send(change);
      unanswered.delete(change);
      expect(result.error).toBeUndefined();
      if (change.mustExist) edited.push(change.recordId);
      else numbers.set(change.recordId, result.number);
    }

    async function writeUntilKilled(photo: Buffer, onPhoto: () => void) {
      try {
        for (;;) {
          const [recordId, id] = [randomUUID(), randomUUID()];
          await send(
            changeOf({
              entity: 'incident',
              recordId,
              fields: incidentFields({ photoPaths: [`media/${id}`] }),
            }),
          );
          await send(
            changeOf({
              entity: 'incident',
              recordId,
              mustExist: true,
              fields: { description: `Edited ${recordId}` },
            }),
          );
          const { status, body } = await admin.upload('incident', recordId, photo, { id });
          expect(status).toBe(200);
          uploaded.set(body.path, photo);
          onPhoto();
        }
      } catch (error) {
        // How fetch reports a connection that broke.
        if (!(error instanceof TypeError)) throw error;
      }
    }

    for (let kill = 0; kill < kills; kill++) {
      let writers: Promise<unknown> | undefined;
      await new Promise<void>((underWay, failed) => {
        writers = Promise.all(photos.map((photo) => writeUntilKilled(photo, underWay)));
        writers.catch(failed);
      });
      await setTimeout(random() * 40);
      await server.kill('SIGKILL');
      await writers;
      server = await startServerProcess(store.env, bundle);
      admin.url = server.url;
      for (const change of Array.from(unanswered)) await send(change);
    }

    const incidents = await admin.all('incident');
    expect(new Map(incidents.map(({ id, number }) => [id, number]))).toEqual(numbers);
    expect([...numbers.values()].sort((a = 0, b = 0) => a - b)).toEqual(
      incidents.map((_, index) => index + 1),
    );
    const descriptions = new Set(incidents.map(({ description }) => description));
    expect(edited.filter((id) => !descriptions.has(`Edited ${id}`))).toEqual([]);
    expect(uploaded.size).toBeGreaterThanOrEqual(kills);
    for (const [path, photo] of uploaded)
      expect((await admin.request('GET', `/${path}`)).bytes.equals(photo)).toBe(true);
  },
);
