import { describeAccuracy, describeCoordinates } from '@incident/core/geo/describe';
import { describeSections, rootCauseName } from '@incident/core/forms/describe';
import type { Action } from '@incident/core/records/action';
import type { Analysis } from '@incident/core/records/analysis';
import type { YesNoUnknown } from '@incident/core/records/incident';
import { memberName, writerName } from '@incident/core/records/member';
import { holdsInjuryData } from '@incident/core/access/redaction';
import { isOverdue } from '@incident/core/rules/status';
import { detailsOf, headingOf, mainDetails } from '@incident/core/sharing/summary';
import { formatDate } from '@incident/core/text/format';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import {
  actionStatusLabels,
  analysisMethodLabels,
  controlLevelLabels,
  priorityLabels,
  yesNoUnknownLabels,
} from '@incident/core/text/vocabulary';
import type { Block, DocumentModel } from '../../foundation/documents/model';
import type { Dossier } from './dossier';

/** A heading with nothing under it is left out. */
const section = (text: string, blocks: Block[]): Block[] =>
  blocks.length ? [{ type: 'heading', text }, ...blocks] : [];
const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

export function incidentReport(dossier: Dossier, language: Language): DocumentModel {
  const { organisation, answers, analyses, members, related, photos } = dossier;
  const { incident, site } = answers.file;
  const { address, lat, lng } = incident;
  const t = translator('incidentReport', language);
  const nameOf = (uid: string) =>
    writerName(
      uid,
      members.find((member) => member.uid === uid),
      language,
    );
  const date = (value: string) => formatDate(value, 'date', language, organisation.timeZone);
  const dateTime = (value: string) => formatDate(value, 'dateTime', language, organisation.timeZone);

  function describeAnalysis({
    method,
    authorUid,
    createdAt,
    findings,
    rootCauses,
    attachmentName,
  }: Analysis): Block[] {
    return [
      { type: 'heading', level: 2, text: analysisMethodLabels[method][language] },
      { type: 'paragraph', muted: true, text: `${nameOf(authorUid)} · ${date(createdAt)}` },
      { type: 'paragraph', text: findings },
      {
        type: 'fields',
        fields: detailsOf(
          [t('rootCauses'), lines(...rootCauses.map((code) => rootCauseName(code, language)))],
          [t('attachment'), attachmentName],
        ),
      },
    ];
  }

  function pictures(paths: readonly string[]): Block[] {
    const read = paths.filter((path) => photos.has(path));
    const images = read
      .flatMap((path) => photos.get(path) ?? [])
      .map((bytes, index) => ({ bytes, description: t('photo', { number: index + 1 }) }));
    const note = (key: 'photosMissing' | 'photosLeftOut', count: number): Block[] =>
      count ? [{ type: 'paragraph', muted: true, text: t(key, { count }) }] : [];
    return [
      ...(images.length ? [{ type: 'images', images } as const] : []),
      ...note('photosMissing', read.length - images.length),
      ...note('photosLeftOut', paths.length - read.length),
    ];
  }

  function evidenceOf({ title, workDone, attachmentName, evidencePaths }: Action): Block[] {
    const text = lines(workDone, attachmentName && `${t('attachment')}: ${attachmentName}`);
    const blocks: Block[] = [
      ...(text ? [{ type: 'paragraph', text } as const] : []),
      ...pictures(evidencePaths),
    ];
    return blocks.length ? [{ type: 'heading', level: 2, text: title }, ...blocks] : [];
  }

  function actionRow(action: Action): string[] {
    const { controlLevel, completedAt } = action;
    const level = controlLevel && t('controlLevel', { level: controlLevelLabels[controlLevel][language] });
    return [
      lines(action.title, action.description, level),
      nameOf(action.ownerUid),
      lines(date(action.dueDate), isOverdue(action, answers.today) && t('overdue')),
      priorityLabels[action.priority][language],
      lines(actionStatusLabels[action.status][language], completedAt && date(completedAt)),
    ];
  }

  const subject = { incident, organisation, site, actions: answers.actions };
  const heading = headingOf(subject, language);
  const hurt = answers.text('anyoneHurt') as YesNoUnknown | undefined;
  const details = detailsOf(
    [t('anyoneHurt'), hurt && yesNoUnknownLabels[hurt][language]],
    [
      t('address'),
      address && incident.addressSource === 'approximate' ? t('approximate', { address }) : address,
    ],
    [
      t('position'),
      lat !== undefined && lng !== undefined
        ? [describeCoordinates({ ...incident, lat, lng }, language), describeAccuracy(incident, language)]
            .filter(Boolean)
            .join(' · ')
        : incident.locationOff
          ? t('locationOff')
          : undefined,
    ],
    [t('reporter'), nameOf(incident.reporterUid)],
    [t('createdAt'), dateTime(incident.createdAt)],
    [t('closedAt'), incident.closedAt && dateTime(incident.closedAt)],
    [t('reference'), incident.reference],
  );
  const formSections = describeSections(answers, {
    language,
    memberName(uid) {
      const member = members.find((candidate) => candidate.uid === uid);
      return member && memberName(member, language);
    },
    incidentName(id) {
      const other = related.find((candidate) => candidate.id === id);
      return other && `#${other.number} ${other.title}`;
    },
  });

  const columns = [
    { label: t('action'), weight: 3 },
    { label: t('owner'), weight: 1.5 },
    { label: t('dueDate'), weight: 1.4 },
    { label: t('priority'), weight: 1.1 },
    { label: t('status'), weight: 1.4 },
  ];
  const rows = answers.actions.map(actionRow);

  return {
    title: incident.title,
    subtitle: `${heading} · ${t('exported', { date: date(answers.today) })}`,
    language,
    footer: holdsInjuryData(answers) ? `${heading} · ${t('healthData')}` : heading,
    blocks: [
      { type: 'fields', fields: [...mainDetails(subject, language), ...details] },
      ...section(
        t('description'),
        incident.description ? [{ type: 'paragraph', text: incident.description }] : [],
      ),
      ...section(t('photos'), pictures(incident.photoPaths)),
      ...formSections.flatMap(({ title, answers: fields }) => section(title, [{ type: 'fields', fields }])),
      ...section(t('analyses'), analyses.flatMap(describeAnalysis)),
      ...section(t('actions'), rows.length ? [{ type: 'table', columns, rows }] : []),
      ...section(t('evidence'), answers.actions.flatMap(evidenceOf)),
    ],
  };
}
