import assert from 'node:assert/strict';
import type { Dice } from '../../../bench/support/data';
import { readDocument } from '../support/documents';
import { isHealthData, markersIn, type Markers } from './markers';
import { all, everything, type Json } from './oracle/records';
import { hatsOf, isStaff, sees } from './oracle/rights';
import type { World } from './world';

interface Reader {
  world: World;
  markers: Markers;
  dice: Dice;
  member: Json;
}

/** Resolves to whether there was something private to find. */
type Read = (reader: Reader) => Promise<boolean>;

const someIncident = ({ world, dice }: Reader) =>
  dice.pick(all(world.mirror.records, 'incident').sort((a, b) => a.number - b.number)) as Json | undefined;

/** The reply of a route for coordinators and admins, if the member is one. */
async function askAsStaff({ world, member }: Reader, method: 'GET' | 'POST', url: string, payload?: Json) {
  const reply = await world.ask(member.uid, method, url, payload);
  const expected = isStaff(member) ? [200] : [403, 404];
  assert(expected.includes(reply.statusCode), `Access: a ${member.role} got ${reply.statusCode} from ${url}`);
  return isStaff(member) ? reply : undefined;
}

const holdsInjuries = ({ world }: Reader) => all(world.mirror.records, 'injury').length > 0;

function searchExport(reader: Reader, text: string, withInjuries: boolean) {
  const { markers, member } = reader;
  if (!withInjuries) markers.search(text, 'an export without injuries', (origin) => !isHealthData(origin));
  return markers.searchReply(text, 'an export', member.uid) > 0 && holdsInjuries(reader);
}

/** The ways to read records other than sync. */
export const READS: Record<string, [weight: number, Read]> = {
  history: [
    10,
    async (reader) => {
      const incident = someIncident(reader);
      const reply = incident && (await askAsStaff(reader, 'GET', `/incidents/${incident.id}/history`));
      return reader.markers.searchReply(reply?.body ?? '', 'a history', reader.member.uid) > 0;
    },
  ],

  spreadsheet: [
    10,
    async (reader) => {
      const injuries = reader.dice.chance(30);
      const reply = await askAsStaff(
        reader,
        'GET',
        `/exports/incidents?format=csv${injuries ? '&injuries=true' : ''}`,
      );
      return searchExport(reader, reply?.body ?? '', injuries);
    },
  ],

  document: [
    3,
    async (reader) => {
      const { records } = reader.world.mirror;
      const [injury] = [...all(records, 'notice'), ...all(records, 'injury')];
      const reply =
        injury && (await askAsStaff(reader, 'GET', `/incidents/${injury.incidentId}/export?format=docx`));
      return (
        Boolean(reply) && searchExport(reader, (await readDocument(reply!.rawPayload, 'docx')).text, false)
      );
    },
  ],

  'public API': [
    6,
    async (reader) => {
      const { api, apiKey } = reader.world;
      const url = `/api/v1/${reader.dice.pick(['incidents', 'actions'])}`;
      const reply = await api.inject({ url, headers: { authorization: `Bearer ${apiKey}` } });
      assert.equal(reply.statusCode, 200);
      return reader.markers.search(reply.body, 'the public API', (origin) => !isHealthData(origin)) > 0;
    },
  ],

  "outsider's page": [
    6,
    async (reader) => {
      const incident = someIncident(reader);
      if (!incident || incident.status === 'draft') return false;
      const reply = await askAsStaff(reader, 'POST', `/incidents/${incident.id}/share`, {
        emails: ['outsider@example.com'],
      });
      if (!reply) return false;
      const page = await reader.world.api.inject({ url: new URL(reply.json().links[0].url).pathname });
      assert.equal(page.statusCode, 200);
      reader.markers.search(page.body, "an outsider's page", () => false);
      return true;
    },
  ],

  photo: [
    15,
    async ({ world, dice, member }) => {
      const { records } = world.mirror;
      const listed = everything(records).flatMap(({ entity, record }) =>
        (record.photoPaths ?? record.evidencePaths ?? []).map((path: string) => ({ entity, record, path })),
      );
      if (!listed.length) return false;
      const { entity, record, path } = dice.pick(listed);
      const { statusCode } = await world.ask(member.uid, 'GET', `/${path}`);
      if (!sees(member, entity, record, records))
        assert.equal(statusCode, 404, 'Access: a hidden photo was served');
      return statusCode === 200;
    },
  ],

  figures: [
    10,
    async ({ world, member }) => {
      const { records } = world.mirror;
      const reply = await world.ask(member.uid, 'GET', '/kpis?from=2027-02-01&to=2027-03-31');
      const counted = all(records, 'incident').filter((incident) => {
        const hats = hatsOf(member, 'incident', incident, records);
        return (
          incident.status !== 'draft' &&
          !incident.voidReason &&
          (hats.has('staff') || hats.has('reporter') || hats.has('supervisor'))
        );
      });
      assert.equal(
        reply.json().incidents,
        counted.length,
        `Access: a ${member.role}'s figures count other incidents`,
      );
      assert.equal(
        'rates' in reply.json(),
        isStaff(member),
        'Access: injury rates are for coordinators and admins',
      );
      if (!isStaff(member)) assert.deepEqual(markersIn(reply.body), [], 'Access: figures hold typed text');
      return counted.length > 0;
    },
  ],
};

export const READ_NAMES = Object.keys(READS);
