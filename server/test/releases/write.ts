// Writes this release's stores into a folder of its version. Run it once per release, and never change an older one:
//   npx tsx server/test/releases/write.ts
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { entities } from '@incident/core/kinds/kinds';
import { backUp } from '../../src/commands/backup';
import { findOverdueActions } from '../../src/features/overdue/capability';
import { packagePath, readVersion } from '../../src/foundation/packagePath';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/foundation/settings';
import { addWebhook, allowLoopback, keyClient } from '../outbound/setUp';
import { registerAdmin } from '../support/client';
import { temporaryFolder } from '../support/store';
import { fillDevice, fillInvestigation, fillPeople, fillStore } from './fill';
import { writeDump } from './postgresDump';
import type { Expected } from './stored';

const folder = packagePath(`server/test/releases/${readVersion()}`);
if (existsSync(folder)) throw new Error(`${folder} exists. Raise the version in package.json first.`);

const DATA_DIR = await temporaryFolder();
const settings = readSettings({ PORT: '0', LOG_LEVEL: 'error', DATA_DIR, ...allowLoopback });
const server = await startServer(settings);
const admin = await registerAdmin(server.url);
const reporter = await admin.invite('reporter');
const { incidentId, siteId, files } = await fillStore(admin, reporter);
await fillInvestigation(admin, incidentId, siteId);
await findOverdueActions.run(server.services);

// Switched off, so that no later run calls a port that is no longer ours.
const webhook = await addWebhook(admin, 'incident.closed', `${server.url}/health`);
await admin.ok('PATCH', `/webhooks/${webhook.id}`, { active: false });
await admin.ok('POST', '/automation-rules', {
  event: 'incident.closed',
  effect: { type: 'notify', memberUid: admin.uid },
});
const { token: apiKey = '' } = await keyClient(admin);
const invite = await admin.ok<{ code: string }>('POST', '/invites', { role: 'coordinator' });
const { links } = await admin.ok<{ links: [{ url: string }] }>('POST', `/incidents/${incidentId}/share`, {
  emails: ['client@example.com'],
});
const device = await fillDevice(reporter);
const people = await fillPeople(admin, siteId);
await server.services.jobs.drain();

const addresses = [
  '/webhooks',
  '/automation-rules',
  '/api-keys',
  '/imports',
  `/incidents/${incidentId}/history`,
];
const byName = async <Name extends string, Value>(names: Name[], read: (name: Name) => Promise<Value>) =>
  Object.fromEntries(await Promise.all(names.map(async (name) => [name, await read(name)] as const)));
const expected: Expected = {
  writtenAt: Date.now(),
  admin: admin.signedIn,
  apiKey,
  cursor: (await admin.pull()).cursor,
  records: await byName(entities, (entity) => admin.all(entity)),
  replies: await byName(addresses, (address) => admin.ok('GET', address)),
  files,
  sharePath: new URL(links[0].url).pathname,
  inviteCode: invite.code,
  webhookSecret: webhook.secret,
  ...people,
};
await server.close();
const absent = entities.filter((entity) => !expected.records[entity]?.length);
if (absent.length > 0) throw new Error(`Add a record of these kinds to fill.ts: ${absent.join(', ')}`);

await mkdir(folder);
await backUp(settings, path.join(folder, 'backup.tar.gz'));
execFileSync('tar', ['-czf', path.join(folder, 'data.tar.gz'), 'incidents.db', 'media'], { cwd: DATA_DIR });
await writeDump(path.join(folder, 'data.tar.gz'));
await writeFile(path.join(folder, 'expected.json'), JSON.stringify(expected, null, 2));
await writeFile(path.join(folder, 'device.json'), JSON.stringify(device, null, 2));
await rm(DATA_DIR, { recursive: true });
console.log(`Wrote ${folder}`);
