import { hoursId } from '@incident/core/records/hours';
import { reviewId } from '@incident/core/records/review';
import { derivedId } from '@incident/core/records/ids';
import { inquiryId } from '@incident/core/records/investigation';
import { idForRaising } from '@incident/core/records/observation';
import type { Edit } from '@incident/core/sync/protocol';
import { stepEdit } from '@incident/core/changes/steps';
import type { Dice } from '../../../bench/support/data';
import type { Markers } from './markers';
import type { Json } from './oracle/records';
import { BUTTONS } from './oracle/steps';
import type { Intent } from './referee';
import type { World } from './world';

const FEBRUARY = { firstMonth: '2027-02', lastMonth: '2027-02' };

/** Each seed leans towards one of these, so that its few edits meet. */
export const THEMES = ['access', 'conflicts', 'status'] as const;
export type Theme = (typeof THEMES)[number];

/** Whoever makes an edit: a phone, or a script that reads the server's records. */
export interface Author {
  list(entity: string): readonly Json[];
  now(): number;
  /** Absent where photos cannot be sent. */
  takePhoto?(): string;
}

/** The parts that edits are made of. */
class Hand {
  constructor(
    readonly dice: Dice,
    readonly world: World,
    readonly newId: () => string,
    readonly author: Author,
    /** A private text. */
    readonly marker: () => string,
  ) {}

  /** Mostly one of the oldest two, so that edits meet. */
  some(entity: string): Json | undefined {
    // The ids of alerts follow from members' ids, which differ from run to run.
    const place = ({ number, version, id }: Json) =>
      entity === 'alert' ? version : `${1000 + (number ?? 999)} ${id}`;
    const list = this.author.list(entity).toSorted((a, b) => (place(a) < place(b) ? -1 : 1));
    return list.length ? this.dice.pick(this.dice.chance(75) ? list.slice(0, 2) : list) : undefined;
  }

  readonly anyone = () => this.dice.pick(this.world.uids);
  readonly siteId = () =>
    this.dice.chance(85) ? this.dice.pick(this.world.siteIds) : (this.some('site')?.id ?? null);
  readonly photos = () => (this.author.takePhoto ? [this.author.takePhoto()] : []);
  readonly name = () => `Name ${this.dice.between(1, 999_999_999)}`;

  create(entity: string, fields: Json): Edit {
    return { entity, recordId: this.newId(), fields };
  }

  change(entity: string, rest: (record: Json) => Partial<Edit>): Edit | undefined {
    const record = this.some(entity);
    return record && { entity, recordId: record.id, ...rest(record) };
  }

  set(entity: string, fields: Json) {
    return this.change(entity, () => ({ fields }));
  }

  remove(entity: string) {
    return this.change(entity, () => ({ op: 'delete' }));
  }

  addTo(entity: string, fields: Json) {
    const incident = this.some('incident');
    return incident && this.create(entity, { incidentId: incident.id, ...fields });
  }

  report(status: string) {
    return this.create('incident', {
      title: this.marker(),
      description: this.marker(),
      category: 'safety',
      status,
      occurredAt: new Date(this.author.now()).toISOString(),
      siteId: this.siteId(),
      anyoneHurt: this.dice.pick(['yes', 'no']),
      photoPaths: this.dice.chance(20) ? [...this.photos(), ...this.photos()] : [],
    });
  }

  raise(): Edit | undefined {
    const observation = this.some('observation');
    return (
      observation && { ...this.report('reported'), recordId: idForRaising(observation), createOnly: true }
    );
  }

  step(entity: string): (Edit & Pick<Intent, 'button'>) | undefined {
    const record = this.some(entity);
    if (!record) return undefined;
    const button = this.dice.pick(BUTTONS[entity]!.filter(({ on }) => on.includes(record.status)));
    // Release 0.1.0 sends the status alone.
    const bare = { entity, recordId: record.id, fields: { status: button.to } };
    return { ...(this.dice.chance(25) ? bare : stepEdit(record, button.to)), button };
  }
}

const ROLES = ['reporter', 'reporter', 'supervisor', 'supervisor', 'coordinator', 'admin'];
const inBoth = (text: string) => ({ en: text, nl: text });

type Maker = [weight: number, theme: Theme | undefined, make: (hand: Hand) => Edit | undefined];

// prettier-ignore
const EDITS: Record<string, Maker> = {
  'report': [3, undefined, (h) => h.report('reported')],
  'save a draft': [1, 'access', (h) => h.report('draft')],
  'reword a report': [7, 'conflicts', (h) => h.set('incident', { [h.dice.pick(['title', 'description'])]: h.marker() })],
  'set the severity': [3, 'conflicts', (h) => h.set('incident', { severity: h.dice.pick(['minor', 'moderate', 'serious']) })],
  'void or restore': [3, 'status', (h) => h.change('incident', ({ voidReason }) => ({ fields: { voidReason: voidReason ? null : h.dice.pick(['duplicate', 'test']) } }))],
  'be on it': [4, 'status', (h) => h.set('incident', { acknowledged: true })],
  'answer the form': [4, 'conflicts', (h) => h.set('incident', { [h.dice.pick(['standardFields.directCause', 'industryFields.companyInvolved'])]: h.marker() })],
  'move to another site': [3, 'access', (h) => h.set('incident', { siteId: h.siteId() })],
  'share': [3, 'access', (h) => h.change('incident', () => ({ add: { sharedWith: [h.anyone()] } }))],
  'unshare': [3, 'access', (h) => h.change('incident', ({ sharedWith }) => ({ remove: { sharedWith: sharedWith.slice(0, 1) } }))],
  'add a photo': [1, undefined, (h) => h.change('incident', () => ({ add: { photoPaths: h.photos() } }))],
  'remove a photo': [3, undefined, (h) => h.change('incident', ({ photoPaths }) => ({ remove: { photoPaths: photoPaths.slice(0, 1) } }))],
  'delete an incident': [3, 'access', (h) => h.remove('incident')],
  'write a message': [2, undefined, (h) => h.addTo('message', { text: h.marker(), photoPaths: h.dice.chance(15) ? h.photos() : [] })],
  'ask a guest': [3, undefined, (h) => {
    const { id } = h.author.list('incident').filter(({ posterId }) => posterId).sort((a, b) => a.number - b.number)[0] ?? {};
    return id && h.create('message', { incidentId: id, guestReportId: id, text: h.marker() });
  }],
  'add an action': [4, undefined, (h) => h.addTo('action', { title: h.marker(), ownerUid: h.anyone(), dueDate: '2027-04-01' })],
  'reword an action': [2, 'conflicts', (h) => h.set('action', { title: h.marker() })],
  'give an action away': [2, 'access', (h) => h.set('action', { ownerUid: h.anyone() })],
  'say what was done': [1, 'conflicts', (h) => h.set('action', { workDone: h.name() })],
  'add evidence': [1, 'status', (h) => h.change('action', () => ({ add: { evidencePaths: h.photos() } }))],
  'add an analysis': [2, undefined, (h) => h.addTo('analysis', { method: 'tripod', findings: h.marker() })],
  'reword an analysis': [2, 'conflicts', (h) => h.set('analysis', { findings: h.marker() })],
  'add an injured person': [2, undefined, (h) => h.addTo('injury', { personName: h.marker(), jobTitle: h.marker() })],
  'correct an injured person': [3, 'conflicts', (h) => h.set('injury', { personName: h.marker() })],
  'note a notification': [1, undefined, (h) => h.addTo('notice', { party: 'inspectorate', reason: h.marker() })],
  'add to the timeline': [2, undefined, (h) => h.addTo('moment', { happenedAt: '2027-02-20T10:00:00Z', text: h.marker() })],
  'take a statement': [2, undefined, (h) => h.addTo('statement', { witnessName: h.marker(), takenOn: '2027-02-20', text: h.marker() })],
  'correct a statement': [2, 'conflicts', (h) => h.set('statement', { text: h.marker() })],
  'file a document': [1, undefined, (h) => h.addTo('document', { documentType: 'permit', title: h.marker() })],
  'record a cause': [2, undefined, (h) => h.addTo('cause', { text: h.marker(), factor: 'design' })],
  'ask why': [1, 'conflicts', (h) => h.set('analysis', { whys: [h.marker()] })],
  'link an action to a cause': [1, undefined, (h) => h.change('action', () => ({ add: { causeIds: [h.some('cause')?.id ?? 'direct'] } }))],
  'check a measure': [1, 'conflicts', (h) => h.set('action', { effect: 'yes', effectNote: h.marker() })],
  'say who investigates': [2, 'conflicts', (h) => {
    const incidentId = h.some('incident')?.id;
    return incidentId && { entity: 'inquiry', recordId: inquiryId(incidentId), fields: { incidentId, investigatedBy: h.dice.pick(['employer', 'inspectorate']) } };
  }],
  'ask to sign': [3, 'access', (h) => h.addTo('signoff', { ownerUid: h.anyone() })],
  'sign': [4, undefined, (h) => h.set('signoff', { signed: true })],
  'decline to sign': [2, undefined, (h) => h.set('signoff', { declineReason: 'Not my site' })],
  'observe': [1, undefined, (h) => h.create('observation', { type: h.dice.pick(['inspection', 'unsafe_situation']), title: h.marker(), siteId: h.siteId() })],
  'reword an observation': [1, 'conflicts', (h) => h.set('observation', { description: h.marker() })],
  'act on an observation': [2, undefined, (h) => {
    const observationId = h.some('observation')?.id;
    return observationId && h.create('action', { observationId, title: h.name(), ownerUid: h.anyone(), dueDate: '2027-04-01' });
  }],
  'resolve an observation': [2, 'status', (h) => h.change('observation', ({ resolved }) => ({ fields: { resolved: !resolved } }))],
  'move an observation': [1, 'access', (h) => h.set('observation', { siteId: h.siteId() })],
  'raise an observation': [1, undefined, (h) => h.raise()],
  'delete a part': [3, undefined, (h) => h.remove(h.dice.pick(['action', 'analysis', 'injury', 'notice', 'observation', 'statement', 'cause', 'signoff']))],
  'add a site': [2, undefined, (h) => h.create('site', { name: h.name() })],
  'rename a site': [2, 'conflicts', (h) => h.set('site', { name: h.name() })],
  'delete a site': [2, undefined, (h) => h.remove('site')],
  'set a contact': [2, 'conflicts', (h) => ({ entity: 'contact', recordId: derivedId('contact', h.world.orgId), fields: { role: 'gate', phone: '112', name: h.name() } })],
  'rename the organisation': [1, undefined, (h) => h.set('organisation', { name: h.name() })],
  'publish a form': [2, undefined, (h) => h.create('form', {
    revision: 1,
    name: inBoth(h.marker()),
    sections: [{ key: 'own', title: inBoth('Own'), questions: [{ key: 'ownRemark', type: 'text', label: inBoth('Remark') }] }],
  })],
  'write conclusions': [1, 'conflicts', (h) => ({ entity: 'review', recordId: reviewId(h.world.orgId, FEBRUARY), fields: { ...FEBRUARY, conclusions: `Round ${h.dice.between(1, 9999)}` } })],
  'enter hours': [1, 'conflicts', (h) => ({ entity: 'hours', recordId: hoursId(h.world.orgId, '2027-02'), fields: { month: '2027-02', hours: h.dice.between(1, 9999) } })],
  'change a role': [3, 'access', (h) => ({ entity: 'member', recordId: h.dice.pick(h.world.uids.slice(1)), fields: { role: h.dice.pick(ROLES) } })],
  "change a supervisor's sites": [4, 'access', (h) => {
    const { uid } = h.author.list('member').find(({ uid, role }) => role === 'supervisor' && uid === h.world.uids[2]) ?? { uid: h.anyone() };
    return { entity: 'member', recordId: uid, [h.dice.chance(60) ? 'add' : 'remove']: { siteIds: [h.dice.pick(h.world.siteIds)] } };
  }],
};

/** These are tallied by button, and by kind of record. */
const OTHERS: Record<string, Maker> = {
  'read an alert': [2, undefined, (h) => h.set('alert', { read: true })],
  'incident step': [12, 'status', (h) => h.step('incident')],
  'action step': [10, 'status', (h) => h.step('action')],
};

export const EDIT_NAMES = Object.keys(EDITS);

/** Makes up what a user might do next with what they see, whether or not they may. */
export function editMaker(dice: Dice, world: World, newId: () => string, markers: Markers, theme: Theme) {
  const makers = { ...EDITS, ...OTHERS };
  const deck = Object.entries(makers).flatMap(([name, [weight, own]]) =>
    Array<string>(own === theme ? weight * 5 : weight).fill(name),
  );

  return (author: Author, name = dice.pick(deck)): { edit: Edit; intent: Intent } | undefined => {
    const made = makers[name]![2](new Hand(dice, world, newId, author, () => markers.next()));
    if (!made) return undefined;
    const { button, ...edit } = made as Edit & Intent;
    const { entity, recordId, fields } = edit;
    const record = author.list(entity).find(({ id }) => id === recordId) ?? fields;
    markers.plant(edit, entity === 'incident' ? recordId : record?.incidentId);
    return { edit, intent: { name, button } };
  };
}
