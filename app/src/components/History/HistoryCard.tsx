import { useDates } from '../../hooks/useDates';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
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
  const shown = (field: string, value: unknown) => words.value(entity, field, value) || t('empty');
  return (
    <Card testID="history-entry" gap="sm">
      <Stack gap="none">
        <AppText variant="strong" color="primary">
          {t(op, { record: action && op === 'update' ? `${t(entity)} “${action.title}”` : t(entity) })}
        </AppText>
        <AppText variant="caption">{`${t(via, { name })} · ${dates.full(at)}`}</AppText>
      </Stack>
      {changes.map(({ field, from, to }) => (
        <Stack key={field} gap="none">
          <AppText selectable>
            <AppText variant="strong">{`${words.name(entity, field)}: `}</AppText>
            {shown(field, to)}
          </AppText>
          {!!words.value(entity, field, from) && (
            <AppText variant="caption" selectable>
              {t('was', { value: shown(field, from) })}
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
