import { countingAnswers } from '@incident/core/forms/answerEdits';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import type { Incident } from '@incident/core/records/incident';
import { disclosedCase } from '@incident/core/access/redaction';
import { dayIn } from '@incident/core/time/calendar';
import { readCaseFiles, readFormLibrary } from '../../foundation/records/caseFiles';
import { listRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';

const hasAnswers = ({ standardFields, industryFields }: Incident) =>
  Object.keys(standardFields).length + Object.keys(industryFields).length > 0;

/** Drops the answers to questions that are hidden now, and those that tell of someone's injury. */
export async function withPublicAnswers(
  { db, now }: Services,
  orgId: string,
  incidents: Incident[],
): Promise<Incident[]> {
  const answered = incidents.filter(hasAnswers);
  if (answered.length === 0) return incidents;
  const library = await readFormLibrary(db, orgId);
  const files = await readCaseFiles(db, orgId, answered, await listRecords(db, orgId, 'site'));
  const today = dayIn(library.settings.timeZone, now());
  const answers = new Map(
    files.map((file) => [
      file.incident,
      countingAnswers(disclosedCase(new CaseAnswers(library, file, today), { injuryData: false })),
    ]),
  );
  return incidents.map((incident) => ({ ...incident, ...answers.get(incident) }));
}
