import type { TestMember } from '../support/client';
import type { Call, TestDevice } from '../support/device';

export const callsOf = (device: TestDevice, kind: Call['kind']) =>
  device.calls.filter((call) => call.kind === kind).map(({ content }) => content);

export const titlesAt = async (member: TestMember) =>
  (await member.all('incident')).map(({ title }) => title);
export const notesAt = async (member: TestMember) =>
  (await member.all('message')).flatMap(({ note }) => note ?? []);
export const statusOfFile = async (member: TestMember, path: string) =>
  (await member.request('GET', `/${path}`)).status;
