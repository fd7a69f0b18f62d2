import { canSeeField } from '@incident/core/access/sensitivity';
import type { Figures } from '@incident/core/kpis/figures';
import type { Viewer } from '@incident/core/rules/permissions';

/** The figures that are worked out from a sensitive field, with that field. */
const sensitiveFigures: [figure: keyof Figures, entity: string, field: string][] = [
  ['rates', 'injury', 'caseClass'],
  ['previousRates', 'injury', 'caseClass'],
  ['ratesByYear', 'injury', 'caseClass'],
  ['rollingInjuryFrequency', 'injury', 'caseClass'],
  ['byBodyPart', 'injury', 'bodyParts'],
  ['byRisk', 'incident', 'standardFields.potentialSeverity'],
];

export function disclosedFigures(figures: Figures, viewer: Viewer): Partial<Figures> {
  const disclosed: Partial<Figures> = { ...figures };
  for (const [figure, entity, field] of sensitiveFigures) {
    if (!canSeeField(viewer, entity, field)) delete disclosed[figure];
  }
  return disclosed;
}
