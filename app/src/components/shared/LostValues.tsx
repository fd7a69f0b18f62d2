import type { KeepsLostValues } from '@incident/core/records/lostValues';
import { useAttempt } from '../../hooks/useAttempt';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useText } from '../../i18n/useText';
import { check, save } from '../../store/records';
import { Notice } from '../kit/Notice';

type Props = {
  entity: 'site' | 'contact' | 'observation' | 'action' | 'review' | 'hours';
  record: KeepsLostValues & { id: string };
  title?: string;
};

/** What a thread would have noted, for the records that have none. */
export function LostValues({ entity, record, title }: Props) {
  const t = useText('messages');
  const editorText = useText('editor');
  const words = useFieldWords();
  const { run, error } = useAttempt();
  if (!record.lostValues?.length) return null;
  const lines = record.lostValues.map((lost) => {
    const value = words.value(entity, lost.field, lost.value);
    return t(value ? 'overwritten' : 'overwrittenEmpty', { field: words.name(entity, lost.field), value });
  });
  const clearing = { entity, recordId: record.id, fields: { lostValues: null } };
  const clear = { label: editorText('clearNote'), onPress: () => run(() => save(clearing)) };
  return (
    <Notice
      tone="warning"
      testID="lost-values"
      title={title}
      text={error ?? lines.join('\n')}
      action={check(clearing) ? undefined : clear}
    />
  );
}
