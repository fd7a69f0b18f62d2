import { CaseAnswers } from '../forms/caseAnswers';
import { caseFileOf } from '../forms/caseFile';
import { coversOf } from '../forms/legal/cover';
import { findingsFor } from '../forms/legal/flags';
import { currentFormId, FormLibrary } from '../forms/library';
import { inOrderOfRecording } from '../forms/people';
import type { Records } from '../records/entities';
import type { Incident } from '../records/incident';
import type { Injury } from '../records/injury';
import type { Organisation } from '../records/organisation';
import { siteNameKeys } from '../records/site';
import { dayIn } from '../time/calendar';
import type { Consequences, Proposal } from './kind';

// Some of what a case shows is worked out from its other records. Before those change, it is written down, so
// that it stays as it was shown.

const formIdOf = (organisation: Organisation, records: Records) =>
  currentFormId(organisation, organisation.standardProfile === 'custom' ? records.list('form') : []);

/** The device names the form that it showed. Without that, it is the organisation's. */
export function keepClosedForm({ actor, records, before, after }: Proposal<Incident>): void {
  if (after.status !== 'closed') delete after.closedFormId;
  else if (before?.status === 'closed') {
    for (const field of ['formId', 'closedFormId'] as const) {
      if (before[field] === undefined) delete after[field];
      else after[field] = before[field];
    }
  } else {
    const organisation = records.get('organisation', actor.orgId);
    if (organisation) after.closedFormId ??= formIdOf(organisation, records);
  }
}

/** A report takes over what its site proposes when it is placed there. Closing freezes it. */
export function keepSiteNames({ records, before, after, touched }: Proposal<Incident>): void {
  let names = after.siteNames;
  if (before?.status === 'closed' && after.status === 'closed') names = before.siteNames;
  else if (touched.includes('siteId') && !after.importId) {
    const site = after.siteId ? records.get('site', after.siteId) : undefined;
    names = Object.fromEntries(siteNameKeys.flatMap((key) => (site?.[key] ? [[key, site[key]]] : [])));
  }
  if (names && Object.keys(names).length > 0) after.siteNames = names;
  else delete after.siteNames;
}

/** Before the organisation's form changes. */
export const firstFormId = (organisation: Organisation, records: Records) =>
  organisation.firstFormId ?? formIdOf(organisation, records);

/** Before a person joins or leaves: each keeps their number, and the one who was taken to have died stays so. */
export function keepPeople(
  { actor, records, alsoWrite }: Consequences,
  incidentId: string,
  leaving?: string,
): Injury[] {
  const people = inOrderOfRecording(records.children('injury', incidentId));
  // An import brings its people together, and showed nobody alone.
  const wasPresumed =
    actor.via === 'app' && people.length === 1 && records.get('incident', incidentId)?.severity === 'fatal';
  return people.flatMap((person, index) => {
    if (person.id === leaving) return [];
    const { personNumber = index + 1, presumedDead = wasPresumed } = person;
    const kept = { ...person, personNumber, presumedDead };
    alsoWrite('injury', kept);
    return kept;
  });
}

/** Before an answer changes: a notice that names nothing covers what is known now, and nothing that follows. */
export function keepNotices({ actor, records, at, alsoWrite }: Consequences, incidentId: string): void {
  const unnamed = records.children('notice', incidentId).filter(({ covers }) => !covers);
  if (unnamed.length === 0) return;
  const [incident, organisation] = [
    records.get('incident', incidentId),
    records.get('organisation', actor.orgId),
  ];
  if (!incident || !organisation) return;
  const library = new FormLibrary(organisation, records.list('form'));
  const answers = new CaseAnswers(
    library,
    caseFileOf(records, incident),
    dayIn(library.settings.timeZone, at),
  );
  for (const notice of unnamed)
    alsoWrite('notice', { ...notice, covers: coversOf(notice, findingsFor(answers, notice.party)) });
}
