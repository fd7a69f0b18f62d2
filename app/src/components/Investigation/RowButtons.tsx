import type { Edit } from '@incident/core/sync/protocol';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';
import { size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { confirm } from '../kit/confirm';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

type Props = {
  name: string;
  onEdit: () => void;
  removal?: readonly Edit[];
  /** Beside a line of small text, which the buttons must not make any higher. */
  inCaption?: boolean;
};

/** Edits or removes one entry of the file. */
export function RowButtons({ name, onEdit, removal, inCaption }: Props) {
  const t = useText('investigation');
  const common = useText('common');
  const { run, error } = useAttempt();

  async function remove(edits: readonly Edit[]): Promise<void> {
    const question = { title: t('removeQuestion'), text: t('removeHint'), confirmLabel: common('delete') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await run(async () => {
      for (const edit of edits) await save(edit);
    });
  }

  return (
    <Stack gap="none" align="flex-end" style={inCaption && styles.inCaption}>
      <Row gap="none">
        <RoundButton variant="plain" icon="create-outline" label={t('edit', { name })} onPress={onEdit} />
        {removal && (
          <RoundButton
            variant="plain"
            icon="trash-outline"
            label={t('remove', { name })}
            onPress={() => remove(removal)}
          />
        )}
      </Row>
      {error && (
        <AppText variant="caption" color="danger" role="alert" style={styles.error}>
          {error}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  inCaption: { marginVertical: -space.md, marginRight: -space.md },
  error: { maxWidth: 2 * size.touch },
});

/** For that line: the buttons reach over the text below it, and must lie on top. */
export const captionLine = { zIndex: 1 };
