import { partyLabels } from '@incident/core/forms/content/parties';
import { factorName } from '@incident/core/investigation/causes';
import { describeSignoff, enteredSignoff } from '@incident/core/investigation/signoffs';
import { oldestFirst, timelineOf } from '@incident/core/investigation/timeline';
import type { CaseDocument } from '@incident/core/records/investigation';
import { detailsOf } from '@incident/core/sharing/summary';
import { analysisMethodLabels, documentTypeLabels } from '@incident/core/text/vocabulary';
import type { Block, Tile } from '../../foundation/documents/model';
import { hasTime } from './story';
import { dotted, fieldsOf, lines, paragraph, section, type Telling } from './telling';

// The parts of the investigation file, as both layouts print them.

/** Nothing while it would only repeat the time of the incident. */
export function timeline(telling: Telling): Block[] {
  const { file, date, investigation, language } = telling;
  if (!file.moments?.length) return [];
  const entries = timelineOf(file).map(({ at, moment, notice }, index, all) => ({
    when: {
      text: moment || notice || hasTime(telling) ? date(at, 'time') : '–',
      note: index > 0 && date(all[index - 1]!.at) === date(at) ? undefined : date(at),
    },
    what:
      moment?.text ??
      (notice
        ? investigation('notified', { party: partyLabels[notice.party][language] })
        : investigation('theIncident', { title: file.incident.title })),
    marked: !moment && !notice,
  }));
  return [{ type: 'timeline', entries }];
}

export function analyses({ file, answers, t, language, nameOf, date }: Telling): Block[] {
  return oldestFirst(file.analyses).flatMap((analysis) => {
    const { method, authorUid, createdAt, findings, whys = [], rootCauses, attachmentName } = analysis;
    const factors = rootCauses.map((code) => factorName(answers.library, code, language));
    const entries = whys.map((what, index) => ({ when: t('why', { number: index + 1 }), what }));
    const blocks: Block[] = [
      ...paragraph(dotted(nameOf(authorUid), date(createdAt)), true),
      ...paragraph(findings),
      { type: 'timeline', entries },
      ...fieldsOf(detailsOf([t('rootCauses'), factors.join(', ')], [t('attachment'), attachmentName])),
    ];
    return section(analysisMethodLabels[method][language], blocks, 2);
  });
}

export function statements({ file, t, date, nameOf }: Telling): Block[] {
  return oldestFirst(file.statements).flatMap((statement) => {
    const { witnessName, witnessRole, takenOn, authorUid, text, attachmentName } = statement;
    const blocks = [
      ...paragraph(dotted(witnessRole, t('taken', { date: date(takenOn), name: nameOf(authorUid) })), true),
      ...paragraph(text),
      ...paragraph(attachmentName && `${t('attachment')}: ${attachmentName}`, true),
    ];
    return section(witnessName, blocks, 2);
  });
}

export const documentName = ({ t }: Telling, { title, attachmentName }: CaseDocument) =>
  dotted(title, attachmentName ?? t('noFile'));

export function documents(telling: Telling): Block[] {
  const fields = oldestFirst(telling.file.documents).map((document) => ({
    label: documentTypeLabels[document.documentType][telling.language],
    value: documentName(telling, document),
  }));
  return fields.length ? [...fieldsOf(fields), ...paragraph(telling.t('notEnclosed'), true)] : [];
}

/** Only a signature that still stands is green. A name that someone typed in is said to be that. */
export function signoffs(telling: Telling): Block[] {
  const { t, investigation, file, language, organisation, nameOf, date } = telling;
  const states = telling.answers.signoffs();
  const tiles = states.map((one): Tile => ({
    label: t(`signoff.${one.state}`),
    value: nameOf(one.signoff.ownerUid),
    note: lines(...describeSignoff(one, language, organisation.timeZone)),
    tone: one.state === 'signed' ? 'success' : 'warning',
  }));
  const entered = enteredSignoff(file);
  if (entered && !states.some(({ signoff }) => signoff.signed && signoff.ownerUid === entered.uid))
    tiles.push({
      label: investigation('entered'),
      value: nameOf(entered.uid),
      note: entered.on && date(entered.on),
      tone: 'warning',
    });
  return tiles.length ? [{ type: 'tiles', tiles, perRow: 3 }] : [];
}
