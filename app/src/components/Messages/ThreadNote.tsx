import type { Note } from '@incident/core/records/note';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useMemberName } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { radius, size, space, tones } from '../../theme';
import { AppText } from '../kit/AppText';
import { Stack } from '../kit/Stack';

/** What the product itself noted in the thread, worded for this reader. */
export function ThreadNote({ note, at, by }: { note: Note; at: string; by: string }) {
  const t = useText('messages');
  const words = useFieldWords();
  const dates = useDates();
  // The server cannot vouch for a number that it lost, so that note names its source.
  const source = useText('notes')('source', { name: useMemberName(by) });
  const action = useRecord('action', note.kind === 'overwritten' ? note.recordId : undefined);

  function wording(): string {
    if (note.kind === 'reopened')
      return t(note.byRule ? 'heldOpen' : 'reopened', { title: note.actionTitle });
    if (note.kind === 'renumbered') return t('renumbered', { from: note.from, to: note.to });
    const name = words.name(note.entity, note.field);
    const field = action ? `${name} (${action.title})` : name;
    if (note.value === undefined) return t('overwrittenHidden', { field });
    const value = words.value(note.entity, note.field, note.value);
    return t(value ? 'overwritten' : 'overwrittenEmpty', { field, value });
  }

  return (
    <Stack gap="xxs" testID="thread-note" style={styles.note}>
      <AppText variant="caption" color="body" align="center" selectable>
        {wording()}
      </AppText>
      <AppText variant="small" align="center">
        {note.kind === 'renumbered' ? `${source} · ${dates.recent(at)}` : dates.recent(at)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: tones.neutral.fill,
  },
});
