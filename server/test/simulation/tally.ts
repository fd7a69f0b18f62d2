import { entities } from '@incident/core/kinds/kinds';
import { EDIT_NAMES } from './edits';
import { BUTTONS } from './oracle/steps';
import { READ_NAMES } from './reads';

const SITUATIONS = [
  'an incoming edit won',
  'an incoming edit lost',
  'a conflict was noted',
  'a conflict over a private value',
  'a late step was taken',
  'a late step was silent',
  'a late step was dropped',
  'an action reopened its incident',
  'a change was refused',
  'a change came twice',
  'a photo arrived',
  'a phone was killed',
  'a phone was offline',
  'a phone signed out',
  'a form lay open',
  'a refusal was answered',
  'work that met a closed incident went again',
  'the store was restored',
  'a supervisor received a report of their site',
  'a supervisor lost a report',
  'a phone dropped a deleted incident',
  'a phone kept unfinished input',
  'a report came by poster',
  'a poster was replaced',
  'a guest read a question',
  'a guest answered',
  'a mail went out',
  'a webhook held a title',
] as const;

export type Situation = (typeof SITUATIONS)[number];

/** How often each thing took effect. A check that nothing ever reaches proves nothing. */
export type Tally = Record<string, number>;

export const noTally = (): Tally =>
  Object.fromEntries(
    [
      ...entities.map((entity) => `stored: ${entity}`),
      ...EDIT_NAMES.map((name) => `edit: ${name}`),
      ...Object.values(BUTTONS).flatMap((buttons) => buttons.map(({ name }) => `step: ${name}`)),
      ...READ_NAMES.map((name) => `read: ${name}`),
      ...SITUATIONS,
    ].map((name) => [name, 0]),
  );

export function count(tally: Tally, what: Situation | `${'stored' | 'edit' | 'step' | 'read'}: ${string}`) {
  if (what in tally) tally[what]!++;
}

export const idleIn = (tally: Tally) => Object.keys(tally).filter((what) => !tally[what]);
