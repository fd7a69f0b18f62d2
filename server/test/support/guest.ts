import { randomUUID } from 'node:crypto';
import type { Poster } from '@incident/core/posters/protocol';
import { Client, incidentFields, type TestMember } from './client';

export async function hangPoster(admin: TestMember, name = 'Kade Noord'): Promise<Poster> {
  const isTaken = (await admin.all('site')).some((site) => site.name === name);
  const siteId = await admin.create('site', { name: isTaken ? `${name} ${randomUUID()}` : name });
  return admin.ok<Poster>('POST', '/posters', { siteId });
}

export const guestReport = (fields: Record<string, unknown> = {}) => ({
  id: randomUUID(),
  receipt: randomUUID(),
  sentAt: new Date().toISOString(),
  ...incidentFields(fields),
});

/** Whoever has a report's private link. */
export function receiptHolder(url: string, receipt: string, headers?: Record<string, string>) {
  const client = new Client(url, receipt);
  return Object.assign(client, {
    status: () => client.request('GET', '/guest/receipt/status', undefined, headers),
    answer: (text: string, id = randomUUID()) =>
      client.request('POST', '/guest/receipt/answers', { id, text }, headers),
    photo(id: string, bytes: Uint8Array, name = 'photo.jpg') {
      const form = new FormData();
      form.set('id', id);
      form.set('file', new Blob([new Uint8Array(bytes)]), name);
      return client.request('POST', '/guest/receipt/photos', form, headers);
    },
  });
}
