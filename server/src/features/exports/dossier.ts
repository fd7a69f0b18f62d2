import { disclosedCase } from '@incident/core/access/redaction';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { FormLibrary } from '@incident/core/forms/library';
import type { Incident } from '@incident/core/records/incident';
import type { Member } from '@incident/core/records/member';
import type { Organisation } from '@incident/core/records/organisation';
import { id } from '@incident/core/records/values';
import type { Actor } from '@incident/core/rules/permissions';
import { dayIn } from '@incident/core/time/calendar';
import type { Letterhead } from '../../foundation/documents/model';
import { forPrint } from '../../foundation/files/inspect';
import { readCaseFiles } from '../../foundation/records/caseFiles';
import { findRecords, listRecords, readOrganisation, requireVisible } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { readMedia } from '../media/media';
import { readLetterhead } from './letterhead';

/** All that an incident's documents are made from. */
export interface Dossier {
  organisation: Organisation;
  letterhead: Letterhead;
  answers: CaseAnswers;
  members: Member[];
  /** The incidents that its answers point to. */
  related: Incident[];
  /** The incident's photos and its actions' evidence, by path; `undefined` for one that is on its way, or lost. */
  photos: ReadonlyMap<string, Uint8Array | undefined>;
}

/** An incident can have any number of actions, and a document is made in memory. */
const MOST_PHOTOS = 50;
/** For all of them. One that takes more than its share is made smaller. */
const PHOTO_BYTES = 10 * 1024 * 1024;

export async function readDossier(
  services: Services,
  actor: Actor,
  incidentId: string,
  options: { injuryData: boolean },
): Promise<Dossier> {
  const { db } = services;
  const { orgId } = actor;
  const incident = await requireVisible(db, actor, 'incident', incidentId);
  const organisation = await readOrganisation(db, orgId);
  const sites = await findRecords(db, orgId, 'site', incident.siteId ? [incident.siteId] : []);
  const file = (await readCaseFiles(db, orgId, [incident], sites))[0]!;
  const library = new FormLibrary(organisation, await listRecords(db, orgId, 'form'));
  const answeredIds = Object.values(incident.standardFields)
    .flat()
    .flatMap((answer) => id.safeParse(answer).data ?? []);
  const paths = [...incident.photoPaths, ...file.actions.flatMap(({ evidencePaths }) => evidencePaths)];
  const owners = [incidentId, ...file.actions.map((action) => action.id)];
  const printed = paths.slice(0, MOST_PHOTOS);
  const photos = new Map<string, Uint8Array | undefined>();
  for (const path of printed) {
    const bytes = await readMedia(services, orgId, owners, path);
    photos.set(path, bytes && bytes.length > PHOTO_BYTES / printed.length ? await forPrint(bytes) : bytes);
  }
  return {
    organisation,
    letterhead: await readLetterhead(services, orgId),
    answers: disclosedCase(
      new CaseAnswers(library, file, dayIn(organisation.timeZone, services.now())),
      options,
    ),
    members: await listRecords(db, orgId, 'member'),
    related: await findRecords(db, orgId, 'incident', answeredIds),
    photos,
  };
}
