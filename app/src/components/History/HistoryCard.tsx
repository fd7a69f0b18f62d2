import type { WordedChange } from '@incident/core/forms/answerHistory';
import { personTitle, positionOf } from '@incident/core/forms/people';
import type { Question } from '@incident/core/records/question';
import { useDates } from '../../hooks/useDates';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useChildren, useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';
import type { HistoryLine } from './lines';

export function HistoryCard({
  line: { entity, recordId, op, uid, via, at, changes, overwritten = [] },
}: {
  line: HistoryLine;
}) {
  const t = useText('history');
  const words = useFieldWords();
  const dates = useDates();
  const name = useMemberName(uid);
  const action = useRecord('action', recordId);
  const injury = useRecord('injury', recordId);
  const people = useChildren('injury', injury?.incidentId ?? '');
  const language = useLanguage();
  const shown = (field: string, value: unknown, question?: Question) =>
    words.value(entity, field, value, question) || t('empty');

  function subject(): string {
    if (injury) return personTitle({ injury, position: positionOf(injury, people) }, language);
    return action && op === 'update' ? `${t(entity)} “${action.title}”` : t(entity);
  }

  function earlierValue({ field, from, fromQuestion, toQuestion }: WordedChange): string {
    const [then, now] = [fromQuestion, toQuestion].map((question) => words.name(entity, field, question));
    const value = shown(field, from, fromQuestion);
    return then === now ? value : `${value} (${then})`;
  }

  return (
    <Card testID="history-entry" gap="sm">
      <Stack gap="none">
        <AppText variant="strong" color="primary">
          {t(op, { record: subject() })}
        </AppText>
        <AppText variant="caption">{`${t(via, { name })} · ${dates.full(at)}`}</AppText>
      </Stack>
      {changes.map((change) => (
        <Stack key={change.field} gap="none">
          <AppText selectable>
            <AppText variant="strong">{`${words.name(entity, change.field, change.toQuestion)}: `}</AppText>
            {shown(change.field, change.to, change.toQuestion)}
          </AppText>
          {!!words.value(entity, change.field, change.from) && (
            <AppText variant="caption" selectable>
              {t('was', { value: earlierValue(change) })}
            </AppText>
          )}
        </Stack>
      ))}
      {overwritten.map(({ field, value }) => (
        <AppText key={field} color="warning" selectable>
          {t('overwritten', { value: `${words.name(entity, field)}, ${shown(field, value)}` })}
        </AppText>
      ))}
    </Card>
  );
}
