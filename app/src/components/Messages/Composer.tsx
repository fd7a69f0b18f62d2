import { create } from 'zustand';
import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { messageText } from '../../i18n/messages';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { TextField } from '../TextField';

/** By member and incident. Kept outside the tab, so that a look at another tab costs no typed text. */
const useUnsent = create<Record<string, string>>(() => ({}));

/** About what fits on the one line of a small phone. */
const ONE_LINE = 28;

export function Composer({ incidentId }: { incidentId: string }) {
  const t = useText(messageText);
  const key = `${useMe().uid}/${incidentId}`;
  const text = useUnsent((unsent) => unsent[key] ?? '');
  const { run, error, clear } = useAttempt();

  const send = () =>
    run(async () => {
      await save({ entity: 'message', recordId: newId(), fields: { incidentId, text } });
      // Whatever was typed during the save stays.
      useUnsent.setState((unsent) => ({ [key]: unsent[key]?.replace(text, '') ?? '' }));
    });

  return (
    <Row align="flex-start">
      <Stack grow>
        <TextField
          pill
          hideLabel
          multiline
          numberOfLines={text.length > ONE_LINE || text.includes('\n') ? 4 : 1}
          label={t('write')}
          placeholder={t('write')}
          value={text}
          error={error}
          onChangeText={(typed) => {
            useUnsent.setState({ [key]: typed });
            clear();
          }}
        />
      </Stack>
      <RoundButton variant="primary" icon="send" label={t('send')} disabled={!text.trim()} onPress={send} />
    </Row>
  );
}
