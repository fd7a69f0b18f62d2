import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { hoursId } from '@incident/core/records/hours';
import { reviewId } from '@incident/core/records/review';
import { inquiryId } from '@incident/core/records/investigation';
import { entities, kindOf } from '@incident/core/kinds/kinds';
import { roles } from '@incident/core/records/role';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fillEveryField, PEOPLE, push, variationOf } from './simulation/everyField';
import { all, copyOf, find, keyOf } from './simulation/oracle/records';
import { among, hatsOf, mayWrite, RIGHTS, viewFor, withoutEmpty } from './simulation/oracle/rights';
import { World } from './simulation/world';

// Every field of every kind against every role, held against the table in simulation/oracle/rights.ts.

let world: World;
let specimens;
let filled;
beforeAll(async () => {
  world = await World.open(Object.values(PEOPLE));
  specimens = await fillEveryField(world);
  filled = await world.backUp();
});
afterAll(() => world.close());

const people = () => Object.keys(PEOPLE).map((name, index) => ({ name, uid: world.uids[index] }));
const fieldsInTable = (entity) => RIGHTS[entity].fields.flatMap(([names]) => names.split(/\s+/));
const stored = (entity, id) => find(world.mirror.records, entity, id);
const specimensOf = (entity) => specimens.filter((specimen) => specimen.entity === entity);

/** The names of the people for whom `attempt` has an effect, and of those whom the table allows it. */
async function whoCan(attempt, isAllowed) {
  const [can, may] = [[], []];
  for (const { name, uid } of people()) {
    if (isAllowed(world.member(uid))) may.push(name);
    const before = copyOf(world.mirror.records);
    if (await attempt(uid)) can.push(name);
    if (!isDeepStrictEqual(before, world.mirror.records)) await world.restore(filled);
  }
  return { can, may };
}

test('the table has every role, every kind and every field, and each field is filled in somewhere', () => {
  expect(new Set(Object.values(PEOPLE))).toEqual(new Set(roles));
  expect(Object.keys(RIGHTS).sort()).toEqual([...entities].sort());
  for (const entity of entities) {
    const { fields, trustedFields, lists, maps = [] } = kindOf(entity);
    const declared = [...Object.keys({ ...fields, ...trustedFields, ...lists }), ...maps];
    const held = new Set(
      all(world.mirror.records, entity).flatMap((record) => Object.keys(withoutEmpty(record))),
    );
    expect(fieldsInTable(entity), entity).toEqual(expect.arrayContaining(declared));
    expect([...held].sort(), entity).toEqual(['id', 'orgId', 'version', ...fieldsInTable(entity)].sort());
  }
});

test.each(Object.keys(PEOPLE))('the %s reads exactly the fields that the table gives them', async (name) => {
  const { uid } = people().find((person) => person.name === name);
  const { records } = (await world.ask(uid, 'GET', '/sync')).json();
  const received = entities.flatMap((entity) =>
    records[kindOf(entity).collection].map((record) => [keyOf(entity, record.id), withoutEmpty(record)]),
  );
  expect(Object.fromEntries(received)).toEqual(viewFor(world.mirror.records, uid));
});

test.each(entities)(
  'each field of a stored %s is changed by those whom the table names, and no others',
  async (entity) => {
    expect(specimensOf(entity)).not.toEqual([]);
    for (const { name, id, others } of specimensOf(entity)) {
      const record = stored(entity, id);
      for (const field of ['id', 'orgId', ...fieldsInTable(entity)]) {
        const value =
          others[field] === undefined ? variationOf(record[field], world.uids.at(-1)) : others[field];
        if (value === null && record[field] === undefined) continue;
        const isList = field in (kindOf(entity).lists ?? {});
        const edit = isList ? { add: { [field]: value } } : { fields: { [field]: value } };
        const { can, may } = await whoCan(
          async (uid) => {
            await push(world, uid, { entity, recordId: id, base: record.version, ...edit });
            return !isDeepStrictEqual(stored(entity, id)[field], record[field]);
          },
          (member) => mayWrite(member, entity, record, field, world.mirror.records),
        );
        expect.soft(can, `${field} of the ${name}`).toEqual(may);
      }
    }
  },
);

test.each(entities)('a %s is deleted by those whom the table names, and no others', async (entity) => {
  for (const { name, id } of specimensOf(entity)) {
    const { can, may } = await whoCan(
      async (uid) => !(await push(world, uid, { entity, recordId: id, op: 'delete' })).error,
      (member) =>
        among(hatsOf(member, entity, stored(entity, id), world.mirror.records), RIGHTS[entity].delete),
    );
    expect.soft(can, name).toEqual(may);
  }
});

/** The least that a new record needs. */
const NEW_RECORDS = {
  organisation: 'name industry',
  member: 'name role',
  site: 'name',
  contact: 'role phone',
  form: 'revision name sections',
  incident: 'title category occurredAt',
  injury: 'incidentId',
  notice: 'incidentId party reason',
  action: 'incidentId title ownerUid dueDate',
  analysis: 'incidentId method findings',
  cause: 'incidentId text factor',
  moment: 'incidentId happenedAt text',
  statement: 'incidentId witnessName takenOn text',
  document: 'incidentId documentType',
  inquiry: 'incidentId investigatedBy',
  signoff: 'incidentId ownerUid',
  message: 'incidentId text',
  observation: 'type title',
  alert: 'recipientUid kind',
  hours: 'month',
  review: 'firstMonth lastMonth',
};

function newRecord(entity) {
  const model = stored(entity, specimensOf(entity)[0].id);
  const fields = Object.fromEntries(NEW_RECORDS[entity].split(' ').map((field) => [field, model[field]]));
  if (entity === 'site') fields.name = 'A name that no site has';
  const derivedIds = {
    hours: () => hoursId(world.orgId, model.month),
    inquiry: () => inquiryId(model.incidentId),
    review: () => reviewId(world.orgId, fields),
  };
  return { entity, recordId: derivedIds[entity]?.() ?? randomUUID(), fields };
}

test.each(entities)('a %s is created by those whom the table names, and no others', async (entity) => {
  const change = newRecord(entity);
  const asStored = { ...change.fields, sharedWith: [] };
  const { can, may } = await whoCan(
    async (uid) => !(await push(world, uid, change)).error,
    (member) => among(hatsOf(member, entity, asStored, world.mirror.records), RIGHTS[entity].create),
  );
  expect(can).toEqual(may);
});

test.each(['incident', 'observation'])(
  'a new %s holds no field that its author could not have changed',
  async (entity) => {
    const [{ others }] = specimensOf(entity);
    const { fields: least, ...target } = newRecord(entity);
    for (const [field, value] of Object.entries(others)) {
      if (value === null || field === 'status') continue;
      const { can, may } = await whoCan(
        async (uid) => {
          await push(world, uid, { ...target, fields: { ...least, [field]: value } });
          return isDeepStrictEqual(stored(entity, target.recordId)?.[field], value);
        },
        (member) => {
          const own = { reporterUid: member.uid, authorUid: member.uid, status: 'draft', sharedWith: [] };
          return mayWrite(member, entity, own, field, world.mirror.records);
        },
      );
      expect.soft(can, field).toEqual(may);
    }
  },
);
