import { LIKELIHOOD_OPTIONS } from '@incident/core/forms/content/core';
import { RISK_ROWS, riskLevel, riskLevelLabels } from '@incident/core/forms/risk';
import { severityLabels } from '@incident/core/text/vocabulary';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Field } from '../kit/Field';
import { RiskMatrix } from '../shared/RiskMatrix';

type Props = {
  severity: string | undefined;
  likelihood: string | undefined;
  readOnly: boolean;
  onAnswer: (key: string, value: string) => Promise<unknown>;
};

export function RiskAnswer({ severity, likelihood, readOnly, onAnswer }: Props) {
  const t = useText('standard');
  const { phrase } = useFormat();
  const attempt = useAttempt();
  const row = RISK_ROWS.find((code) => code === severity);
  const column = LIKELIHOOD_OPTIONS.find(({ code }) => code === likelihood);
  const level = row && column && riskLevel(row, column.code);
  const chosen = [row && severityLabels[row], column?.label, level && riskLevelLabels[level]].flatMap(
    (label) => (label ? phrase(label) : []),
  );

  return (
    <Field
      label={t('riskMatrix')}
      hint={chosen.join(' · ') || t(readOnly ? 'notAnswered' : 'riskHint')}
      error={attempt.error}
    >
      <RiskMatrix
        label={t('riskMatrix')}
        selected={{ severity, likelihood }}
        disabled={readOnly}
        onPress={(outcome, chance) =>
          attempt.run(() =>
            Promise.all([onAnswer('potentialSeverity', outcome), onAnswer('likelihood', chance)]),
          )
        }
      />
    </Field>
  );
}
