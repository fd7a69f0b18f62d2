import { describeNotice, describePerson, type DescribedAnswer } from '@incident/core/forms/describe';
import { isStillAbsent } from '@incident/core/forms/legal/register';
import { causeName, causesOf } from '@incident/core/investigation/causes';
import { deadlineOf } from '@incident/core/investigation/deadline';
import { notificationsOf, reportGaps, riskDocumentsOf } from '@incident/core/investigation/reportGaps';
import { detailsOf } from '@incident/core/sharing/summary';
import { compareCodes } from '@incident/core/text/order';
import { translator } from '@incident/core/text/translate';
import { analysisMethodLabels, controlLevelLabels, documentTypeLabels } from '@incident/core/text/vocabulary';
import { controlLevels } from '@incident/core/records/action';
import { describeWeather } from '@incident/core/weather/describe';
import type { Block, DocumentModel, Field, Tile } from '../../foundation/documents/model';
import { analyses, documentName, documents, signoffs, statements, timeline } from './fileParts';
import { evidence, measureTable } from './measures';
import { gallery } from './photos';
import { addressOf, causeNote, hasTime, story, when, whenAndWhere } from './story';
import { dotted, fieldsOf, paragraph, section, type Telling } from './telling';

/** Which chapter prints which of the form's answers. Any other answer is a circumstance of the accident. */
const ANSWERS = {
  company: 'ourRole project client companyInvolved',
  role: 'activity supervisor instructed induction vcaDiploma driverTrained ppe',
  response: 'immediateAction bhv services aftercare',
  method: 'investigator workersInvolved witnesses',
  causes: 'similarEvents similarIncidents',
  risks: 'riskAssessment riskAssessmentText inPlan tra lmra newRisksAssessed',
  plan: 'whyNotHigher systemChange systemChangeText communicated communicatedOn toolboxOn effectivenessDue effectiveness effectivenessBy effectivenessOn effectivenessEvidence',
  /** Printed in another shape, or the organisation's own business. */
  none: 'directCause rootCauses controlLevel managementSignoff managementSignoffOn potentialSeverity likelihood involved alsoAffected eventKind vcaClass modifiedWorkOffered costEstimate costActual directCost claimRef',
};
type Chapter = keyof typeof ANSWERS;

/** No more of someone's health than the inspector needs. */
const ABOUT_PERSON =
  'personName jobTitle relation employer under18 experience injuryType bodyParts mechanism agent treatment diedOn permanent absent workDaysLost';

const wordsOf = ({ language }: Telling) => translator('employerReport', language);
const among = (keys: string, answers: DescribedAnswer[]) =>
  keys.split(' ').flatMap((key) => answers.filter((answer) => answer.key === key));

const formAnswers = ({ sections, answers }: Telling) =>
  sections.flatMap((part) => part.answers).filter(({ key }) => answers.mapValue(key) !== undefined);
const answersFor = (telling: Telling, chapter: Chapter) => among(ANSWERS[chapter], formAnswers(telling));

/** What the report should hold and does not, is said to be missing. */
const needed = (telling: Telling, label: string, value: string | undefined): Field => ({
  label,
  value: value || { text: wordsOf(telling)('missing'), tone: 'warning' },
});
const orMissing = (telling: Telling, blocks: Block[]): Block[] =>
  blocks.length ? blocks : [{ type: 'notice', tone: 'warning', text: wordsOf(telling)('missing') }];

function keyDates(telling: Telling): Tile[] {
  const { answers, file, date } = telling;
  const t = wordsOf(telling);
  const [notice] = notificationsOf(answers).sort((a, b) => compareCodes(a.notifiedAt!, b.notifiedAt!));
  const deadline = deadlineOf(file, answers.today);
  const dueOn = deadline && 'dueOn' in deadline ? deadline.dueOn : undefined;
  const moment = (at: string) => ({ value: date(at), note: date(at, 'time') });
  return [
    {
      label: t('accidentOn'),
      ...moment(file.incident.occurredAt),
      ...(!hasTime(telling) && { note: undefined }),
    },
    {
      label: t('notifiedOn'),
      ...(notice ? moment(notice.notifiedAt!) : { value: t('missing'), tone: 'warning' }),
    },
    ...(notice?.reference ? [{ label: t('reference'), value: notice.reference }] : []),
    deadline?.state === 'sent'
      ? {
          label: t('sentOn'),
          value: date(deadline.sentOn),
          note: t('printedOn', { date: date(answers.today) }),
        }
      : {
          label: t('reportOn'),
          value: date(answers.today),
          note: dueOn && t('dueOn', { date: date(dueOn) }),
        },
  ];
}

function company(telling: Telling): Block[] {
  const { organisation, answers, file, language, date } = telling;
  const t = wordsOf(telling);
  const wording = { language, timeZone: organisation.timeZone };
  const notified = notificationsOf(answers).map((notice) => describeNotice(notice, wording));
  const letterOn = file.inquiries?.[0]?.letterOn;
  return fieldsOf([
    { label: t('name'), value: organisation.name },
    needed(telling, t('address'), organisation.address),
    needed(telling, t('registrationNumber'), organisation.registrationNumber),
    ...answersFor(telling, 'company'),
    needed(telling, t('notification'), notified.join('\n')),
    ...detailsOf([translator('fields', language)('letterOn'), letterOn && date(letterOn)]),
  ]);
}

function victims(telling: Telling): Block[] {
  const { answers, language } = telling;
  const people = answers.people.flatMap((person) => {
    const note = isStillAbsent(person) ? translator('accidentRegister', language)('stillAbsent') : undefined;
    const fields = fieldsOf(
      among(ABOUT_PERSON, describePerson(person, { language })).map(({ key, label, value }) => ({
        label,
        value: key === 'workDaysLost' ? { text: value, note } : value,
      })),
    );
    const title = translator('forms', language)('person', { number: person.position });
    return answers.people.length > 1 ? section(title, orMissing(telling, fields), 2) : fields;
  });
  return [
    ...orMissing(telling, people),
    ...section(wordsOf(telling)('role'), fieldsOf(answersFor(telling, 'role')), 2),
  ];
}

function accident(telling: Telling): Block[] {
  const { file, language, investigation } = telling;
  const { incident, site } = file;
  const t = wordsOf(telling);
  const summary = translator('summary', language);
  const placed = Object.values(ANSWERS).join(' ').split(' ');
  const circumstances = [
    { label: summary('occurredAt'), value: when(telling) },
    needed(telling, t('place'), dotted(site?.name, addressOf(telling) ?? site?.address)),
    ...detailsOf([summary('weather'), incident.weather && describeWeather(incident.weather, language)]),
    ...formAnswers(telling).filter(({ key }) => !placed.includes(key)),
  ];
  return [
    ...orMissing(telling, paragraph(incident.description)),
    ...section(t('circumstances'), fieldsOf(circumstances), 2),
    ...section(investigation('timeline'), orMissing(telling, timeline(telling)), 2),
    ...section(t('response'), fieldsOf(answersFor(telling, 'response')), 2),
    ...section(telling.t('photos'), gallery(telling, incident.photoPaths, 1), 2),
  ];
}

function method(telling: Telling): Block[] {
  const { file, language } = telling;
  const t = wordsOf(telling);
  const methods = new Set(file.analyses?.map((analysis) => analysisMethodLabels[analysis.method][language]));
  const heard = file.statements?.map(({ witnessName }) => witnessName) ?? [];
  const read = new Set(file.documents?.map(({ documentType }) => documentTypeLabels[documentType][language]));
  return [
    ...fieldsOf([
      needed(telling, t('method'), [...methods].join(', ')),
      ...answersFor(telling, 'method'),
      ...detailsOf([t('heard'), heard.join(', ')], [t('read'), [...read].join(', ')]),
    ]),
    ...analyses(telling),
  ];
}

function causes(telling: Telling): Block[] {
  const { answers, language, investigation } = telling;
  const items = causesOf(answers)
    .filter(({ source }) => source !== 'direct')
    .map((cause) => ({ text: causeName(answers.library, cause, language), note: causeNote(telling, cause) }));
  return [
    ...section(investigation('directCause'), orMissing(telling, paragraph(answers.text('directCause'))), 2),
    ...section(
      telling.t('underlyingCauses'),
      orMissing(telling, items.length ? [{ type: 'list', items }] : []),
      2,
    ),
    ...fieldsOf(answersFor(telling, 'causes')),
  ];
}

function risks(telling: Telling): Block[] {
  const enclosed = riskDocumentsOf(telling.answers).map((document) => documentName(telling, document));
  const isLinked = enclosed.length > 0 || telling.answers.value('riskAssessment');
  const fields = [
    ...answersFor(telling, 'risks'),
    ...detailsOf([wordsOf(telling)('riskDocument'), enclosed.join('\n')]),
  ];
  return [...(isLinked ? [] : orMissing(telling, [])), ...fieldsOf(fields)];
}

function plan(telling: Telling): Block[] {
  const t = wordsOf(telling);
  const levels = controlLevels.map((level) => controlLevelLabels[level][telling.language]).join(' › ');
  const table = measureTable(telling);
  return [
    ...orMissing(telling, table),
    ...paragraph(table.length > 0 && t('levels', { levels }), true),
    ...section(t('assurance'), fieldsOf(answersFor(telling, 'plan')), 2),
  ];
}

/** The werkgeversrapportage with its verbeterplan. It takes a dossier with injury data. */
export function employerReport(telling: Telling): DocumentModel {
  const { organisation, letterhead, answers, file, language, investigation } = telling;
  const t = wordsOf(telling);
  const count = reportGaps(answers, organisation, language).length;
  const chapters: [string, Block[]][] = [
    [t('company'), company(telling)],
    [t('victims', { count: answers.people.length || 1 }), victims(telling)],
    [t('accident'), accident(telling)],
    [t('investigation'), method(telling)],
    [telling.t('causes'), causes(telling)],
    [t('risks'), risks(telling)],
    [t('plan'), plan(telling)],
    [investigation('signoff'), orMissing(telling, signoffs(telling))],
  ];
  const annexes: [string, Block[]][] = [
    [t('evidence'), evidence(telling)],
    [investigation('statements'), statements(telling)],
    [investigation('documents'), documents(telling)],
  ];
  return {
    letterhead,
    kicker: t('title'),
    title: file.incident.title,
    subtitle: whenAndWhere(telling),
    language,
    footer: dotted(t('footer', { number: file.incident.number }), organisation.name, telling.t('healthData')),
    blocks: [
      { type: 'tiles', tiles: keyDates(telling) },
      ...(count ? [{ type: 'notice', tone: 'warning', text: t('incomplete', { count }) } as const] : []),
      ...story(telling),
      ...paragraph(t('ownWork', { name: organisation.name }), true),
      { type: 'coverEnd' },
      ...chapters.flatMap(([title, blocks], index): Block[] => [
        // The plan is judged, and later checked, by itself.
        ...(title === t('plan') && answers.actions.length > 0 ? [{ type: 'pageBreak' as const }] : []),
        ...section(`${index + 1}. ${title}`, blocks),
      ]),
      ...annexes
        .filter(([, blocks]) => blocks.length > 0)
        .flatMap(([title, blocks], index) => section(t('annex', { letter: 'ABC'[index], title }), blocks)),
    ],
  };
}
