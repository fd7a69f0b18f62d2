import { existsSync } from 'node:fs';
import type { GeoContext } from '@incident/core/geo/context';
import { DAY, HOUR } from '@incident/core/time/calendar';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { GAZETTEER_FILE } from '../src/features/geo/gazetteer';
import { Client, registerAdmin, type TestMember } from './support/client';
import { startGeoStandIn, type GeoStandIn } from './support/geoStandIn';
import { startTestServer, type TestServer } from './support/server';

const QUAY = 'lat=51.9&lng=4.48';
const WEATHER = { tempC: 12, code: 3, windKmh: 18, windDirDeg: 240, weatherStatus: 'found' };

let sources: GeoStandIn;
const servers: TestServer[] = [];
const ask = (member: TestMember, query = QUAY) => member.ok<GeoContext>('GET', `/geo/context?${query}`);
const ago = (milliseconds: number) => new Date(Date.now() - milliseconds).toISOString();

async function adminOfServerWith(env: Record<string, string>) {
  const server = await startTestServer({ env });
  servers.push(server);
  return registerAdmin(server.url);
}

beforeAll(async () => {
  sources = await startGeoStandIn();
  if (!existsSync(GAZETTEER_FILE)) await import('../../scripts/pack-gazetteer');
});
beforeEach(() => sources.reset());
afterAll(() => Promise.all([sources.close(), ...servers.map((server) => server.close())]));

describe('with sources', () => {
  let admin: TestMember;
  beforeAll(async () => {
    admin = await adminOfServerWith({ WEATHER_URL: sources.url, GEOCODER_URL: sources.url });
  });
  const weatherPaths = () =>
    sources.requests.map(({ pathname }) => pathname).filter((path) => path !== '/reverse');

  test('gives address and weather', async () => {
    expect(await ask(admin)).toEqual({ address: 'Kade 1, Rotterdam', addressStatus: 'found', ...WEATHER });
    expect(await admin.ok('GET', '/geo/sources')).toEqual({ weather: 'connected', geocoder: 'connected' });
  });

  test('finds out that the geocoder is Photon, once', async () => {
    sources.dialect = 'photon';
    const member = await adminOfServerWith({ GEOCODER_URL: sources.url });
    expect((await ask(member)).address).toBe('Kade 1, Rotterdam');
    await ask(member);
    expect(sources.requests).toHaveLength(3);
  });

  test('gives the weather of the nearest hour, also across midnight', async () => {
    sources.temperatureAt = (hour) => hour.getUTCDate() + hour.getUTCHours() / 100;
    expect((await ask(admin, `${QUAY}&at=2020-03-04T23:40:00Z`)).tempC).toBe(5);
    expect((await ask(admin, `${QUAY}&at=2020-03-04T09:10:00%2B01:00`)).tempC).toBe(4.08);
  });

  test.each([
    [2 * HOUR, '/v1/forecast'],
    [3 * DAY, '/v1/forecast'],
    [30 * DAY, '/v1/archive'],
    [400 * DAY, '/v1/archive'],
  ])('asks the endpoint that has the data for %d ms ago', async (age, path) => {
    await ask(admin, `${QUAY}&at=${ago(age)}`);
    expect(weatherPaths()).toEqual([path]);
  });

  test('tries the other endpoint when the first has only gaps', async () => {
    sources.archive = 'empty';
    expect(await ask(admin, `${QUAY}&at=${ago(30 * DAY)}`)).toMatchObject(WEATHER);
    expect((await ask(admin, `${QUAY}&at=${ago(400 * DAY)}`)).weatherStatus).toBe('no_data');
  });

  test('corrects a time that was read from a clock two days fast', async () => {
    sources.temperatureAt = (hour) => (Math.abs(hour.getTime() - Date.now()) <= HOUR ? 7 : 0);
    expect((await ask(admin, `${QUAY}&at=${ago(-2 * DAY)}&sentAt=${ago(-2 * DAY)}`)).tempC).toBe(7);
  });

  test.each(['fail', 'html', 'hang'] as const)(
    'a weather source that does "%s" costs only the weather',
    async (behaviour) => {
      sources.forecast = behaviour;
      expect(await ask(admin)).toEqual({
        address: 'Kade 1, Rotterdam',
        addressStatus: 'found',
        weatherStatus: 'failed',
      });
    },
  );

  test('a failing geocoder leaves the address for later, and shows in Admin', async () => {
    sources.geocoder = 'fail';
    expect(await ask(admin)).toEqual({ addressStatus: 'failed', ...WEATHER });
    expect(await admin.ok('GET', '/geo/sources')).toEqual({ weather: 'connected', geocoder: 'failing' });
  });

  test.each([
    ['lat=123&lng=4', 'lat'],
    ['lat=&lng=4', 'lat'],
    ['lat=51&lng=east', 'lng'],
    ['lat=51', 'lng'],
    [`${QUAY}&at=yesterday`, 'at'],
    [`${QUAY}&at=2150-01-01T00:00:00Z`, 'at'],
  ])('refuses %s without asking a source', async (query, field) => {
    const { status, body } = await admin.request('GET', `/geo/context?${query}`);
    expect([status, body.error?.field, sources.requests]).toEqual([400, field, []]);
  });

  test('is for members, and the sources for admins', async () => {
    expect((await new Client(admin.url).request('GET', `/geo/context?${QUAY}`)).status).toBe(401);
    expect((await (await admin.invite('reporter')).request('GET', '/geo/sources')).status).toBe(403);
  });
});

describe('without sources', () => {
  let admin: TestMember;
  beforeAll(async () => {
    admin = await adminOfServerWith({});
  });

  test("names the nearest town in the member's language, and invents no weather", async () => {
    const urk = 'lat=52.665&lng=5.6';
    await admin.edit('member', admin.uid, { language: 'en' });
    expect(await ask(admin, urk)).toEqual({
      address: 'Near Urk',
      addressStatus: 'approximate',
      weatherStatus: 'no_source',
    });
    expect((await ask(admin, `${urk}&language=nl`)).address).toBe('In de buurt van Urk');
    await admin.edit('member', admin.uid, { language: 'nl' });
    expect((await ask(admin, urk)).address).toBe('In de buurt van Urk');
    expect(await admin.ok('GET', '/geo/sources')).toEqual({ weather: 'not_set', geocoder: 'not_set' });
  });

  test('names nothing far out at sea', async () => {
    expect(await ask(admin, 'lat=56&lng=3')).toEqual({
      addressStatus: 'no_data',
      weatherStatus: 'no_source',
    });
  });

  test("prefers the organisation's own site, and never another's", async () => {
    await admin.create('site', { name: 'North', address: 'Havenweg 4', lat: 51.902, lng: 4.48 });
    expect(await ask(admin)).toMatchObject({ address: 'Havenweg 4', addressStatus: 'approximate' });
    expect((await ask(await registerAdmin(admin.url))).address).not.toBe('Havenweg 4');
  });
});
