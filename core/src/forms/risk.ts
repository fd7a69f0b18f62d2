import type { Severity } from '../records/incident';
import { labelsFor } from '../text/vocabulary';

export type RiskLevel = 'low' | 'medium' | 'high';

export const riskLevelLabels = labelsFor('riskLevel');
/** Short enough for a cell of the matrix. */
export const riskBandLabels = labelsFor('riskBand');

/** Per worst credible outcome, the level for likelihood 1 to 5. */
const MATRIX: Record<Severity, readonly RiskLevel[]> = {
  fatal: ['medium', 'medium', 'high', 'high', 'high'],
  serious: ['low', 'medium', 'medium', 'high', 'high'],
  moderate: ['low', 'low', 'medium', 'medium', 'medium'],
  minor: ['low', 'low', 'low', 'low', 'medium'],
};

/** Worst first, as the matrix is drawn. */
export const RISK_ROWS = Object.keys(MATRIX) as Severity[];

export function riskLevel(potentialSeverity: Severity, likelihood: string): RiskLevel | undefined {
  return MATRIX[potentialSeverity][Number(likelihood) - 1];
}
