import { holdsInjuryData } from '@incident/core/access/redaction';
import { describeAccuracy, describeCoordinates } from '@incident/core/geo/describe';
import { causeName, causesOf } from '@incident/core/investigation/causes';
import type { Severity, YesNoUnknown } from '@incident/core/records/incident';
import { isOpenAction, isOverdue } from '@incident/core/rules/status';
import { describeStatus } from '@incident/core/rules/statusWords';
import { detailsOf, headingOf, mainDetails } from '@incident/core/sharing/summary';
import { translator } from '@incident/core/text/translate';
import {
  categoryLabels,
  nearMissLabel,
  severityLabels,
  yesNoUnknownLabels,
} from '@incident/core/text/vocabulary';
import type { Tone } from '../../foundation/documents/colours';
import type { Block, DocumentModel, Tile } from '../../foundation/documents/model';
import { analyses, documents, signoffs, statements, timeline } from './fileParts';
import { evidence, measureTable } from './measures';
import { gallery } from './photos';
import { addressOf, causeNote, isToldWhole, story, whenAndWhere } from './story';
import { dotted, fieldsOf, paragraph, section, type Telling } from './telling';

const severityTones: Record<Severity, Tone | undefined> = {
  minor: undefined,
  moderate: 'warning',
  serious: 'danger',
  fatal: 'danger',
};

function atAGlance({ answers, file, t, language, date }: Telling): Tile[] {
  const { severity, category, nearMiss, status, closedAt } = file.incident;
  const summary = translator('summary', language);
  const { actions, today } = answers;
  const done = actions.filter((action) => !isOpenAction(action)).length;
  const count = actions.filter((action) => isOverdue(action, today)).length;
  return [
    {
      label: summary('severity'),
      value: severity ? severityLabels[severity][language] : t('notAssessed'),
      note: answers.is('anyoneHurt', 'yes') ? t('someoneHurt') : undefined,
      tone: severity && severityTones[severity],
    },
    {
      label: summary('category'),
      value: category ? categoryLabels[category][language] : '–',
      note: nearMiss ? nearMissLabel[language] : undefined,
    },
    {
      label: summary('status'),
      value: describeStatus(file.incident, language),
      note: closedAt && date(closedAt),
      tone: status === 'closed' ? 'success' : undefined,
    },
    {
      label: t('measures'),
      value: actions.length ? summary('actionsDone', { done, total: actions.length }) : t('none'),
      ...(count > 0 && { note: t('overdueCount', { count }), tone: 'warning' }),
    },
  ];
}

function details(telling: Telling): Block[] {
  const { answers, file, organisation, t, language, nameOf, date } = telling;
  const { incident, site } = file;
  const { lat, lng } = incident;
  const hurt = answers.text('anyoneHurt') as YesNoUnknown | undefined;
  const position =
    lat !== undefined &&
    lng !== undefined &&
    dotted(describeCoordinates({ ...incident, lat, lng }, language), describeAccuracy(incident, language));
  return fieldsOf([
    ...mainDetails({ incident, organisation, site, actions: [] }, language),
    ...detailsOf(
      [t('anyoneHurt'), hurt && yesNoUnknownLabels[hurt][language]],
      [t('address'), addressOf(telling)],
      [t('position'), position || (incident.locationOff ? t('locationOff') : undefined)],
      [t('reporter'), nameOf(incident.reporterUid)],
      [t('createdAt'), date(incident.createdAt, 'dateTime')],
      [t('closedAt'), incident.closedAt && date(incident.closedAt, 'dateTime')],
      [translator('fields', language)('closeReason'), incident.closeReason],
      [t('reference'), incident.reference],
    ),
  ]);
}

/** The underlying causes that someone put into words. The form's answers hold the others. */
function describedCauses(telling: Telling): Block[] {
  const { answers, language } = telling;
  const items = causesOf(answers)
    .filter(({ source }) => source === 'cause' || source === 'chain')
    .map((cause) => ({ text: causeName(answers.library, cause, language), note: causeNote(telling, cause) }));
  return items.length ? [{ type: 'list', items }] : [];
}

/** A first page that tells the story, and then the whole record. */
export function incidentReport(telling: Telling): DocumentModel {
  const { organisation, letterhead, answers, file, sections, language, t, investigation, date } = telling;
  const { incident } = file;
  return {
    letterhead,
    kicker: translator('summary', language)('incident', { number: incident.number }),
    title: incident.title,
    subtitle: whenAndWhere(telling),
    language,
    footer: dotted(
      headingOf({ incident, organisation, actions: [] }, language),
      t('exported', { date: date(answers.today) }),
      holdsInjuryData(answers) && t('healthData'),
    ),
    blocks: [
      { type: 'tiles', tiles: atAGlance(telling) },
      ...story(telling),
      ...section(investigation('signoff'), signoffs(telling)),
      { type: 'coverEnd' },
      ...section(t('details'), details(telling)),
      ...section(t('inFull'), paragraph(!isToldWhole(telling) && incident.description)),
      ...section(t('photos'), gallery(telling, incident.photoPaths, 1)),
      ...section(investigation('timeline'), timeline(telling)),
      ...section(
        t('answers'),
        sections.flatMap(({ title, answers: fields }) => section(title, fieldsOf(fields), 2)),
      ),
      ...section(investigation('statements'), statements(telling)),
      ...section(t('analyses'), analyses(telling)),
      ...section(t('underlyingCauses'), describedCauses(telling)),
      ...section(t('measures'), measureTable(telling)),
      ...section(t('evidence'), evidence(telling)),
      ...section(investigation('documents'), documents(telling)),
    ],
  };
}
