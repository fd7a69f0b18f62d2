import { likelyDays } from '@incident/core/forms/typedAnswer';
import { useToday } from '../../hooks/useDates';
import { DateField } from '../shared/typing/DateField';
import { textOf, type ControlProps } from './control';
import { DateTimeField } from './DateTimeField';

export function DateAnswer({ question, value, name, incidentDay, save, label, hint, error }: ControlProps) {
  const today = useToday();
  const Control = question.type === 'date' ? DateField : DateTimeField;
  return (
    <Control
      {...{ name, label, hint, error }}
      likely={likelyDays(question, incidentDay, today)}
      value={textOf(value)}
      onChange={(given) => save(given ?? null)}
    />
  );
}
