import { actionStatuses } from '@incident/core/records/action';
import { incidentStatuses, severities } from '@incident/core/records/incident';
import type { Entity } from '@incident/core/records/kinds';
import { roles } from '@incident/core/rules/permissions';
import type { Edit } from '@incident/core/sync/protocol';
import type { Dice } from '../../../bench/support/data';
import type { Phone } from './phone';
import type { World } from './world';

/** Marks a value that only coordinators and admins may receive. */
export const SECRET = 'secret';
/** Every text that is typed is unique, so that it can be traced. */
export const TYPED = /^(text|secret) \d+$/;

/** Makes up what a user might do next with what their phone shows. The phone itself refuses much of it. */
export function editMaker(dice: Dice, world: World, newId: () => string) {
  let count = 0;
  const text = () => `text ${++count}`;
  const secret = () => `${SECRET} ${++count}`;

  return (phone: Phone): Edit | undefined => {
    // Mostly the first few, so that edits meet.
    const some = <E extends Entity>(entity: E) => {
      const list = [...phone.engine.records.list(entity)].sort((a, b) => (a.id < b.id ? -1 : 1));
      return list.length ? dice.pick(dice.chance(70) ? list.slice(0, 2) : list) : undefined;
    };
    const photo = () => {
      const id = newId();
      phone.files.files.set(id, { content: world.photo, storedAt: phone.now() });
      return `media/${id}`;
    };
    const create = (entity: Entity, fields: Edit['fields']): Edit => ({ entity, recordId: newId(), fields });
    const change = (entity: Entity, rest: Partial<Edit>): Edit | undefined => {
      const record = some(entity);
      return record && { entity, recordId: record.id, ...rest };
    };
    const addTo = (entity: Entity, fields: Edit['fields']) => {
      const incident = some('incident');
      return incident && create(entity, { incidentId: incident.id, ...fields });
    };
    const anyone = () => dice.pick(world.uids);
    const removePhoto = (): Edit | undefined => {
      const incident = some('incident');
      return (
        incident && {
          entity: 'incident',
          recordId: incident.id,
          remove: { photoPaths: incident.photoPaths.slice(0, 1) },
        }
      );
    };

    const choices: [weight: number, make: () => Edit | undefined][] = [
      [
        8,
        () =>
          create('incident', {
            title: text(),
            category: 'safety',
            status: dice.chance(20) ? 'draft' : 'reported',
            occurredAt: new Date(phone.now()).toISOString(),
            siteId: dice.chance(40) ? some('site')?.id : undefined,
            photoPaths: dice.chance(20) ? [photo(), photo()] : [],
          }),
      ],
      [14, () => change('incident', { fields: { [dice.pick(['title', 'description'])]: text() } })],
      [3, () => change('incident', { fields: { title: text(), severity: dice.pick(severities) } })],
      [5, () => change('incident', { fields: { 'standardFields.directCause': secret() } })],
      [7, () => change('incident', { fields: { status: dice.pick(incidentStatuses), severity: 'minor' } })],
      [5, () => change('incident', { add: { sharedWith: [anyone()] } })],
      [3, () => change('incident', { remove: { sharedWith: [anyone(), anyone()] } })],
      [1, () => change('incident', { add: { photoPaths: [photo()] } })],
      [1, removePhoto],
      [4, () => change('incident', { op: 'delete' })],
      [5, () => addTo('message', { text: text() })],
      [6, () => addTo('action', { title: text(), ownerUid: anyone(), dueDate: '2027-04-01' })],
      [4, () => change('action', { fields: { status: dice.pick(actionStatuses) } })],
      [3, () => change('action', { fields: { title: text(), ownerUid: anyone() } })],
      [1, () => change('action', { add: { evidencePaths: [photo()] } })],
      [2, () => addTo('analysis', { method: 'tripod', findings: text() })],
      [2, () => change('analysis', { fields: { findings: text() } })],
      [2, () => addTo('injury', { name: secret() })],
      [2, () => create('observation', { type: 'inspection', title: text() })],
      [1, () => change('observation', { fields: { description: text() } })],
      [4, () => create('site', { name: text() })],
      [3, () => change(dice.pick(['action', 'analysis', 'observation', 'site']), { op: 'delete' })],
      [1, () => change('organisation', { fields: { name: text() } })],
      [
        4,
        () => ({
          entity: 'member',
          recordId: dice.pick(world.uids.slice(1)),
          fields: { role: dice.pick(roles) },
        }),
      ],
    ];
    return dice.pick(choices.flatMap(([weight, make]) => Array<typeof make>(weight).fill(make)))();
  };
}
