import type { CaseAnswers } from '../forms/caseAnswers';
import { ROOT_CAUSE_OPTIONS } from '../forms/content/core';
import { optionName } from '../forms/definition';
import type { FormLibrary } from '../forms/library';
import type { Records } from '../records/entities';
import type { Option } from '../records/question';
import type { Edit } from '../sync/protocol';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { oldestFirst } from './timeline';

/** A cause, wherever it was recorded. An action names it by `id`. */
export interface ListedCause {
  id: string;
  /** The form's direct cause, a cause record, the end of a 5-why, or a factor that was only ticked. */
  source: 'direct' | 'cause' | 'chain' | 'ticked';
  text?: string;
  factor?: string;
  /** The answers that led to it. */
  whys: string[];
}

export const DIRECT_CAUSE_ID = 'direct';
export const tickedId = (factor: string) => `factor:${factor}`;

/** The direct cause, and then the underlying ones. A factor is listed by itself only while no cause describes it. */
export function causesOf(answers: CaseAnswers): ListedCause[] {
  const { causes, analyses = [] } = answers.file;
  const direct = answers.text('directCause');
  const described: ListedCause[] = [
    ...oldestFirst(analyses).flatMap(({ id, whys = [], rootCauses: [factor] }) =>
      whys.length ? { id, source: 'chain' as const, text: whys.at(-1), factor, whys: whys.slice(0, -1) } : [],
    ),
    ...oldestFirst(causes).map(({ id, text, factor }) => ({
      id,
      source: 'cause' as const,
      text,
      factor,
      whys: [],
    })),
  ];
  const ticked = new Set([
    ...answers.codes('rootCauses'),
    ...analyses.flatMap(({ rootCauses }) => rootCauses),
  ]);
  for (const { factor = '' } of described) ticked.delete(factor);
  return [
    ...(direct ? [{ id: DIRECT_CAUSE_ID, source: 'direct' as const, text: direct, whys: [] }] : []),
    ...described,
    ...[...ticked].map((factor) => ({ id: tickedId(factor), source: 'ticked' as const, factor, whys: [] })),
  ];
}

/** An action that named a ticked factor answers the cause that came to describe it. */
export const namedCauses = (causes: readonly ListedCause[], ids: readonly string[] = []): ListedCause[] => [
  ...new Set(
    ids.flatMap((id) => causes.find((cause) => cause.id === id || tickedId(cause.factor ?? '') === id) ?? []),
  ),
];

/** A custom form may have changed the list. */
export const factorOptions = (library: FormLibrary): readonly Option[] =>
  library.question('rootCauses')?.options ?? ROOT_CAUSE_OPTIONS;

export const factorName = (library: FormLibrary, factor: string, language: Language) =>
  optionName(factorOptions(library), factor, language) ?? factor;

export const causeName = (library: FormLibrary, { text, factor = '' }: ListedCause, language: Language) =>
  text ?? factorName(library, factor, language);

/** For history, which has only the id. */
export function causeNameById(
  records: Records,
  library: FormLibrary,
  id: string,
  language: Language,
): string {
  if (id.startsWith(tickedId(''))) return factorName(library, id.slice(tickedId('').length), language);
  const text = records.get('cause', id)?.text ?? records.get('analysis', id)?.whys?.at(-1);
  return (
    text ?? translator('investigation', language)(id === DIRECT_CAUSE_ID ? 'directCause' : 'removedCause')
  );
}

/** Takes a factor off the form and off the analyses that only ticked it. */
export function untickEdits({ file }: CaseAnswers, factor: string): Edit[] {
  const { incident, analyses = [] } = file;
  const inForm = [incident.standardFields.rootCauses].flat().includes(factor);
  return [
    ...(inForm
      ? [
          {
            entity: 'incident' as const,
            recordId: incident.id,
            remove: { 'standardFields.rootCauses': [factor] },
          },
        ]
      : []),
    ...analyses
      .filter(({ whys, rootCauses }) => rootCauses.includes(factor, whys ? 1 : 0))
      .map(({ id }) => ({ entity: 'analysis' as const, recordId: id, remove: { rootCauses: [factor] } })),
  ];
}
