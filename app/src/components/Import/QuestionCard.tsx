import { dateOrders } from '@incident/core/imports/protocol';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Notice } from '../kit/Notice';
import type { Choices } from './choices';

/** What the file leaves open, and the answers so far. */
export function QuestionCard({ reply: { question, columns }, options, onChange }: Choices) {
  const t = useText('imports');
  const describe = useProblemText();
  const asked = question?.field === 'dateOrder' ? question.params?.target : undefined;
  const dated = columns.filter(({ target }) => target && (target === asked || options.dateOrders?.[target]));
  const hasMark = question?.field === 'decimalMark' || !!options.decimalMark;
  const orders = dateOrders.filter(
    (order) => order !== 'ymd' || !question || question.code === 'import_year_order',
  );
  if (!question && dated.length === 0 && !hasMark) return null;

  return (
    <Card>
      {question && <Notice tone="warning" text={describe(question)} />}
      {dated.map(({ heading, target = '' }) => (
        <ChoiceChips
          key={target}
          label={t('dateOrder', { column: heading })}
          options={orders.map((value) => ({ value, label: t(value) }))}
          value={options.dateOrders?.[target]}
          onChange={(order) => onChange({ dateOrders: { ...options.dateOrders, [target]: order } })}
        />
      ))}
      {hasMark && (
        <ChoiceChips
          label={t('decimalMark')}
          options={[
            { value: ',', label: t('comma') },
            { value: '.', label: t('point') },
          ]}
          value={options.decimalMark}
          onChange={(decimalMark) => onChange({ decimalMark })}
        />
      )}
    </Card>
  );
}
