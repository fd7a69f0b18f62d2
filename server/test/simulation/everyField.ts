import { randomUUID } from 'node:crypto';
import { hoursId } from '@incident/core/records/hours';
import { reviewId } from '@incident/core/records/review';
import { inquiryId } from '@incident/core/records/investigation';
import { systemActor } from '../../src/foundation/records/writer';
import { find, type Json } from './oracle/records';
import type { World } from './world';

export const PEOPLE = {
  admin: 'admin',
  coordinator: 'coordinator',
  'supervisor of the site': 'supervisor',
  'second supervisor of the site': 'supervisor',
  'supervisor elsewhere': 'supervisor',
  'reporter of the incident': 'reporter',
  'reporter it is shared with': 'reporter',
  'owner of the action': 'reporter',
  'other reporter': 'reporter',
};

const TIME = '2027-02-20T10:00:00.000Z';
const photo = () => `media/${randomUUID()}`;
const label = (text: string) => ({ en: text, nl: text });
const sections = (text: string) => [
  { key: 'own', title: label(text), questions: [{ key: 'ownRemark', type: 'text', label: label(text) }] },
];

/** By field, the value that is stored and another valid one to try. */
type Values = Record<string, [stored: unknown, other: unknown]>;

export interface Specimen {
  name: string;
  entity: string;
  id: string;
  /** The values to try. A field without one gets a variation of what it holds. */
  others: Json;
}

export async function push(world: World, uid: string, change: Json, deviceId = 'script') {
  const at = new Date(world.now).toISOString();
  const changes = [{ id: randomUUID(), op: 'put', at, ...change }];
  const reply = await world.ask(uid, 'POST', '/sync', { deviceId, sentAt: at, changes });
  world.catchUp();
  return reply.json().results[0];
}

/** Stores records of every kind in which, between them, every field is filled in. */
// prettier-ignore
export async function fillEveryField(world: World): Promise<Specimen[]> {
  const { orgId, siteIds: [site, otherSite], uids } = world;
  const [admin, coordinator, supervisor, , elsewhere, reporter, sharee, owner, other] = uids as string[];
  const specimens: Specimen[] = [];

  async function save(uid: string, entity: string, recordId: string, fields: Json) {
    await world.services.writer.save(systemActor(orgId, uid), { entity, recordId, fields });
    world.catchUp();
    return recordId;
  }
  function specimen(name: string, author: string, values: Values, id: string = randomUUID()) {
    const column = (index: 0 | 1) => Object.fromEntries(Object.entries(values).map(([field, pair]) => [field, pair[index]]));
    const entity = name.split(' ').at(-1)!;
    specimens.push({ name, entity, id, others: column(1) });
    return save(author, entity, id, column(0));
  }
  /** Two devices rename it, so that it keeps a lost value. */
  async function loseValue(entity: string, recordId: string, field: string, values: unknown[] = ['From one', 'From two']) {
    const base = find(world.mirror.records, entity, recordId)!.version;
    for (const value of values) await push(world, admin, { entity, recordId, base, fields: { [field]: value } }, `device ${value}`);
  }

  await save(admin, 'member', elsewhere, { siteIds: [otherSite] });
  for (const uid of [admin, coordinator]) await save(uid, 'member', uid, { twoFactor: true });
  await save(admin, 'member', randomUUID(), { name: 'Without an authenticator', role: 'coordinator' });
  await save(admin, 'member', randomUUID(), { role: 'reporter', active: false, former: true });
  await specimen('member', supervisor, {
    language: ['en', 'nl'], pushToken: ['first', 'second'], muted: [['reply'], ['closed']], role: ['supervisor', 'coordinator'],
    siteIds: [[site], [otherSite]], email: ['first@example.com', 'second@example.com'], twoFactor: [false, true],
    former: [undefined, true], awaitsTwoFactor: [undefined, true],
  }, supervisor);
  await specimen('organisation', admin, {
    industry: ['construction', 'chemical'], timeZone: ['Europe/Amsterdam', 'Europe/London'], country: ['NL', 'BE'],
    standardProfile: ['vca', 'iso45001'], departments: [['Yard'], ['Office']], mergedNames: [['projects|P1|P-1'], ['projects|P2|P-2']], demo: [false, true], firstFormId: [undefined, 'vca/general'], requireTwoFactor: [true, false],
    address: ['Dijk 1', 'Dijk 2'], registrationNumber: ['11111111', '22222222'], attachmentPath: [photo(), photo()], attachmentName: ['one.png', 'two.png'],
    targetInjuryFrequency: [5, 4], targetOnTime: [90, 95], targetDaysToClose: [30, 20],
  }, orgId);
  const place: Values = { address: ['Kade 1', 'Kade 2'], lat: [52, 53], lng: [4, 5] };
  await specimen('site', admin, { ...place, companyInvolved: ['Steiger BV', 'Kraan BV'], client: ['Port', 'City'], project: ['P-1', 'P-2'], seveso: ['no', 'lower'], archived: [false, true], lostValues: [undefined, null] }, site);
  await loseValue('site', site!, 'name');
  const contact = await specimen('contact', admin, {
    siteId: [site, otherSite], role: ['gate', 'first_aider'], name: ['Eva', 'Fen'], phone: ['010 1', '010 2'], lostValues: [undefined, null],
  });
  await loseValue('contact', contact, 'name');
  const formId = await specimen('form', admin, { revision: [1, 2], name: [label('One'), label('Two')], sections: [sections('One'), sections('Two')] });
  const review = await specimen('review', coordinator, {
    firstMonth: ['2027-01', '2026-12'], lastMonth: ['2027-01', '2027-02'], selection: ['one', 'two'], conclusions: ['Better', 'Worse'], lostValues: [undefined, null],
  }, reviewId(orgId, { firstMonth: '2027-01', lastMonth: '2027-01', selection: 'one' }));
  await loseValue('review', review, 'conclusions');
  await specimen('hours', coordinator, { month: ['2027-01', '2027-02'], siteId: [site, otherSite], hours: [100, 200], lostValues: [undefined, null] }, hoursId(orgId, '2027-01', site));
  await loseValue('hours', hoursId(orgId, '2027-01', site), 'hours', [110, 120]);

  const byPoster: Values = { posterId: [randomUUID(), randomUUID()], contactDetails: [{ name: 'Piotr' }, { name: 'Jan' }] };
  const incident = (name: string, status: Values[string]) => specimen(name, reporter, {
    ...place, ...byPoster, status, title: ['Clamp fell', 'Pipe fell'], description: ['From level 3', 'From level 4'],
    category: ['safety', 'health'], nearMiss: [false, true], anyoneHurt: ['yes', 'no'], severity: ['serious', 'minor'],
    occurredAt: [TIME, '2027-02-19T10:00:00.000Z'], siteId: [site, otherSite], locationOff: [false, true], accuracyM: [10, 3000],
    addressSource: ['manual', null], weather: [{ tempC: 5, source: 'manual' }, { tempC: 6, source: 'manual' }],
    voidReason: [undefined, 'test'], siteNames: [undefined, { project: 'P-3' }],
    reference: ['R-1', 'R-2'], photoPaths: [[photo()], [photo()]], sharedWith: [[sharee], [other]],
    standardFields: [{ directCause: 'Loose' }, { directCause: 'Worn' }],
    industryFields: [{ companyInvolved: 'Steiger BV' }, { companyInvolved: 'Kraan BV' }],
    formId: ['vca', 'iso45001'], closedFormId: [undefined, 'vca/general'], closeReason: [undefined, 'No answer came'], answerForms: [{ ownRemark: formId }, { ownRemark: 'other' }],
    importId: [randomUUID(), randomUUID()], keptColumns: [[{ heading: 'Shift', text: 'Night' }], [{ heading: 'Shift', text: 'Day' }]], closedAt: [undefined, TIME], acknowledged: [undefined, true],
  });
  await incident('draft incident', ['draft', 'reported']);
  await incident('reported incident', ['reported', 'investigating']);
  const investigated = await incident('investigated incident', ['reported', 'closed']);
  await save(coordinator, 'incident', investigated, { status: 'investigating' });

  // One that is closed, and one that an action reopened, which left a note.
  const [closed, parent] = [randomUUID(), randomUUID()];
  for (const id of [closed, parent]) {
    const report = { title: 'Hose burst', category: 'safety', occurredAt: new Date(world.now).toISOString(), anyoneHurt: 'yes', severity: 'minor', siteId: site, sharedWith: [sharee] };
    await save(reporter, 'incident', id, report);
    for (const status of ['investigating', 'closed']) await save(coordinator, 'incident', id, { status, closeReason: 'Handed over' });
  }
  const waiting = await save(reporter, 'incident', randomUUID(), { title: 'Rail bent', category: 'safety', occurredAt: TIME, severity: 'minor' });
  await save(coordinator, 'action', randomUUID(), { incidentId: waiting, title: 'Fit a rail', ownerUid: owner, dueDate: '2027-04-01' });
  await push(world, coordinator!, { entity: 'incident', recordId: waiting, fields: { status: 'closed' }, resent: true });
  const incidentId: Values[string] = [parent, investigated];
  const action = (name: string, status: Values[string], parent: Values = { incidentId }) => specimen(name, supervisor, {
    observationId: [undefined, randomUUID()], incidentId: [undefined, investigated], ...parent, status, title: ['Fit a net', 'Fit a rail'], description: ['North side', 'South side'], ownerUid: [owner, other],
    dueDate: ['2027-04-01', '2027-05-01'], priority: ['low', 'high'], controlLevel: ['ppe', 'eliminate'],
    evidencePaths: [[photo()], [photo()]], completedAt: [undefined, TIME], dueDateReason: ['Rain', 'Frost'], lostValues: [undefined, null],
    causeIds: [undefined, ['factor:design']], effect: [undefined, 'no'], effectNote: [undefined, 'Asked the crew'], effectAt: [undefined, TIME],
    workDone: ['Net fitted', 'Rail fitted'], attachmentPath: [photo(), photo()], attachmentName: ['one.pdf', 'two.pdf'],
  });
  const actionId = await action('open action', ['open', 'done']);
  await save(coordinator, 'action', await action('done action', ['done', 'open']), { ownerUid: sharee });
  await push(world, supervisor, { entity: 'incident', recordId: parent, fields: { acknowledged: true } });
  await save(coordinator, 'action', actionId, { causeIds: ['direct'], effect: 'yes', effectNote: 'Seen on a round' });
  const attached: Values = { attachmentPath: [photo(), photo()], attachmentName: ['one.pdf', 'two.pdf'] };
  const days: Values[string] = ['2027-02-22', '2027-02-23'];
  await specimen('cause', coordinator, { incidentId, text: ['No check', 'No time'], factor: ['design', 'training'] });
  await specimen('moment', coordinator, { incidentId, happenedAt: [TIME, '2027-02-20T09:00:00.000Z'], text: ['Climbed', 'Fell'] });
  await specimen('statement', coordinator, {
    incidentId, witnessName: ['Eva', 'Fen'], witnessRole: ['Rigger', 'Driver'], takenOn: days, text: ['I saw it', 'I heard it'],
    attachmentPath: [photo(), photo()], attachmentName: attached.attachmentName!,
  });
  await specimen('document', coordinator, { incidentId, documentType: ['permit', 'other'], title: ['Hot work', 'Lift plan'], ...attached });
  await specimen('inquiry', coordinator, { incidentId, investigatedBy: ['employer', 'nobody'], letterOn: days, dueOn: days, sentOn: days }, inquiryId(parent));
  const signoff = (name: string, signer: string, signed: true | undefined) => specimen(name, signed ? signer : coordinator, {
    incidentId, ownerUid: [signer, other], signed: [signed, true], seenReport: [undefined, ['report:other']], seenFile: [undefined, ['people:other']],
    signedAt: [undefined, TIME], sawFile: [undefined, false], didShare: [undefined, true], declineReason: [undefined, 'Not my site'], declinedAt: [undefined, TIME],
  });
  await signoff('asked signoff', sharee, undefined);
  await signoff('signed signoff', admin, true);
  const voided = await save(reporter, 'incident', randomUUID(), { title: 'Hose burst again', category: 'safety', occurredAt: TIME });
  await save(coordinator, 'action', randomUUID(), { incidentId: voided, title: 'Fit a gate', ownerUid: owner, dueDate: '2027-04-01' });
  await save(sharee, 'signoff', await save(coordinator, 'signoff', randomUUID(), { incidentId: voided, ownerUid: sharee }), { declineReason: 'Not mine' });
  await save(coordinator, 'incident', voided, { voidReason: 'duplicate' });
  await specimen('analysis', coordinator, {
    whys: [['It was worn'], ['It was loose']],
    incidentId, method: ['tripod', 'other'], findings: ['Worn', 'Loose'], rootCauses: [['design'], ['training']],
    attachmentPath: [photo(), photo()], attachmentName: ['one.pdf', 'two.pdf'],
  });
  await specimen('message', reporter, {
    incidentId, guestReportId: incidentId, text: ['Seen', 'Heard'], photoPaths: [[photo()], [photo()]], note: [undefined, { kind: 'renumbered', from: 9, to: 5 }],
  });
  await specimen('notice', coordinator, {
    incidentId, party: ['inspectorate', 'police'], notifiedAt: [TIME, '2027-02-21T10:00:00.000Z'], notifiedBy: ['Anna', 'Bram'],
    reference: ['A-1', 'A-2'], reason: ['Admitted', 'Died'], grounds: [['admitted'], ['fatal']], covers: [['fatal'], ['offsite']],
  });
  await specimen('injury', coordinator, {
    incidentId, personNumber: [1, 2], presumedDead: [false, true], workDaysReason: ['Part-time', 'Leave'], personName: ['Cor', 'Dirk'], jobTitle: ['Rigger', 'Welder'], relation: ['agency', 'trainee'], employer: ['Flex', 'Tempo'],
    under18: ['no', 'yes'], experience: ['1_5_years', 'over_5_years'], injuryType: ['010', '020'], bodyParts: [['11'], ['12']],
    mechanism: ['40', '50'], agent: ['Clamp', 'Pipe'], treatment: ['doctor', 'admitted'], died: ['no', 'yes'],
    diedOn: ['2027-02-21', '2027-02-22'], permanent: ['no', 'possibly'], absent: ['yes', 'no'], absenceFrom: ['2027-02-21', '2027-02-22'],
    returnedOn: ['2027-02-25', '2027-02-26'], workDaysLost: [3, 4], calendarDaysLost: [4, 5], modifiedWork: ['yes', 'no'],
    restrictedDays: [1, 2], caseClass: ['lwc', 'rwc'], caseClassReason: ['Roster', 'Doctor'],
  });
  const observation = await specimen('observation', reporter, {
    ...place, accuracyM: [10, 3000], ...byPoster, type: ['inspection', 'behaviour'], title: ['No rail', 'No net'], description: ['North', 'South'], siteId: [site, otherSite],
    photoPaths: [[photo()], [photo()]], raisedIncidentId: [closed, investigated], reference: ['O-1', 'O-2'],
    link: ['https://example.com/1', 'https://example.com/2'], lostValues: [undefined, null], resolved: [true, false],
  });
  await loseValue('observation', observation, 'title');
  const onObservation = await action('observed action', ['done', 'open'], { observationId: [observation, randomUUID()] });
  await loseValue('action', onObservation, 'title');
  await save(admin, 'alert', randomUUID(), { recipientUid: admin, kind: 'unsafe', observationId: observation });
  await save(admin, 'alert', randomUUID(), { recipientUid: world.orgId, kind: 'reported', incidentId: incidentId[0], readers: { [coordinator]: true, [reporter]: false } });
  await specimen('alert', admin, {
    incidentId, observationId: [undefined, observation], recipientUid: [owner, other], kind: ['assigned', 'overdue'], actionId: [actionId, randomUUID()], count: [2, 3],
  });
  return specimens;
}

/** For what no specimen lists: names, and the fields that the server fills in. */
export function variationOf(value: unknown, otherUid: string): unknown {
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'boolean') return !value;
  if (/^\d{4}-.*Z$/.test(String(value))) return '2027-02-01T00:00:00.000Z';
  return /^[\da-f-]{36}$/.test(String(value)) ? otherUid : `${value} too`;
}
