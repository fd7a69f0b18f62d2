import { describePerson } from '@incident/core/forms/describe';
import { causeName, causesOf, factorName, type ListedCause } from '@incident/core/investigation/causes';
import { excerpt } from '@incident/core/text/excerpt';
import { describeActionStatus, describeStatus } from '@incident/core/rules/statusWords';
import { describeWeather } from '@incident/core/weather/describe';
import { hasKnownTime } from '@incident/core/rules/occurrence';
import { isOverdue } from '@incident/core/rules/status';
import type { Block, Cell } from '../../foundation/documents/model';
import { photosAt } from './photos';
import { dotted, paragraph, section, type Telling } from './telling';

// The first page. What does not fit there is shortened, and follows in full.

const MOST = { letters: 520, lines: 6, items: 5, itemLetters: 135 };

/** Whether the first page holds the whole description. */
export const isToldWhole = ({ file: { incident } }: Telling) =>
  incident.description.length <= MOST.letters && incident.description.split('\n').length <= MOST.lines;

export function addressOf({ file: { incident }, t }: Telling): string | undefined {
  const { address, addressSource } = incident;
  return address && addressSource === 'approximate' ? t('approximate', { address }) : address;
}

export const hasTime = ({ file, organisation }: Telling) =>
  hasKnownTime(file.incident, organisation.timeZone);

export const when = (telling: Telling) =>
  telling.date(telling.file.incident.occurredAt, hasTime(telling) ? 'dateTime' : 'date');

export const whenAndWhere = (telling: Telling) => dotted(when(telling), telling.file.site?.name);

/** The kind of cause: direct, or its basic risk factor. */
export function causeNote({ answers, investigation, language }: Telling, cause: ListedCause) {
  if (cause.source === 'direct') return investigation('directCause');
  return cause.text && cause.factor ? factorName(answers.library, cause.factor, language) : undefined;
}

const MOST_PEOPLE = 2;

/** Without a name: a first page gets passed around. */
function outcomes({ answers, language, t }: Telling): Block[] {
  const { people } = answers;
  const items = people.slice(0, MOST_PEOPLE).map((person) => {
    const described = describePerson(person, { language });
    const said = (...keys: string[]) =>
      dotted(...keys.map((key) => described.find((answer) => answer.key === key)?.value));
    const outcome = dotted(
      said('injuryType', 'bodyParts'),
      person.is('died', 'yes') ? t('died') : said('treatment'),
    );
    return { text: excerpt(outcome, MOST.itemLetters), note: said('jobTitle', 'relation') };
  });
  const count = people.length - items.length;
  const known = items.filter(({ text }) => text);
  if (known.length === 0) return [];
  return section(
    t('outcome'),
    [{ type: 'list', items: known }, ...paragraph(count > 0 && t('andMore', { count }), true)],
    2,
  );
}

function whatHappened(telling: Telling): Block[] {
  const { t, file, language } = telling;
  const { description, weather, photoPaths } = file.incident;
  const blocks = [
    ...section(
      t('description'),
      paragraph(isToldWhole(telling) ? description : excerpt(description, MOST.letters)),
    ),
    ...paragraph(dotted(addressOf(telling), weather && describeWeather(weather, language)), true),
    ...outcomes(telling),
  ];
  const images = photosAt(telling, photoPaths).slice(0, 1);
  if (images.length === 0) return blocks;
  const photo: Block = { type: 'images', images, perRow: 1, maxHeight: 155 };
  return [
    {
      type: 'columns',
      columns: [
        { weight: 3, blocks },
        { weight: 2, blocks: [photo] },
      ],
    },
  ];
}

function shortList(
  { t }: Telling,
  title: string,
  items: Exclude<Cell, string>[],
  numbered?: boolean,
): Block[] {
  const shown = items
    .slice(0, MOST.items)
    .map((item) => ({ ...item, text: excerpt(item.text, MOST.itemLetters) }));
  const count = items.length - shown.length;
  return section(title, [
    ...(shown.length ? [{ type: 'list' as const, items: shown, numbered }] : []),
    ...paragraph(count > 0 && t('andMore', { count }), true),
  ]);
}

function voided({ file: { incident }, language }: Telling): Block[] {
  return incident.voidReason
    ? [{ type: 'notice', tone: 'danger', text: describeStatus(incident, language) }]
    : [];
}

/** What happened, with a photo; then why, beside what is done about it. */
export function story(telling: Telling): Block[] {
  const { t, answers, language, nameOf, date } = telling;
  const causes = causesOf(answers).map((cause) => ({
    text: causeName(answers.library, cause, language),
    note: causeNote(telling, cause),
  }));
  const measures = telling.actions.map((action) => ({
    text: action.title,
    note: dotted(
      nameOf(action.ownerUid),
      date(action.dueDate),
      isOverdue(action, answers.today) ? t('overdue') : describeActionStatus(action, language),
    ),
  }));
  const columns = [shortList(telling, t('causes'), causes), shortList(telling, t('measures'), measures, true)]
    .filter((blocks) => blocks.length > 0)
    .map((blocks) => ({ blocks }));
  return [
    ...voided(telling),
    ...whatHappened(telling),
    ...(columns.length ? [{ type: 'columns' as const, columns }] : []),
  ];
}
