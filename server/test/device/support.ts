import { afterAll, beforeAll } from 'vitest';
import { registerTeam, type TestMember } from '../support/client';
import type { Call, TestDevice } from '../support/device';
import { startTestServer, type TestServer } from '../support/server';

/** One server for the file. Each test founds an organisation of its own. */
export function sharedServer() {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  return { newTeam: () => registerTeam(server.url), services: () => server.services };
}

export const callsOf = (device: TestDevice, kind: Call['kind']) =>
  device.calls.filter((call) => call.kind === kind).map(({ content }) => content);

export const titlesAt = async (member: TestMember) =>
  (await member.all('incident')).map(({ title }) => title);
export const notesAt = async (member: TestMember) =>
  (await member.all('message')).flatMap(({ note }) => note ?? []);
export const statusOfFile = async (member: TestMember, path: string) =>
  (await member.request('GET', `/${path}`)).status;
