import { useState } from 'react';
import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useKept } from '../../store/kept';
import { dropFile } from '../../store/media';
import { photosSettled, withReplaced } from '../../store/photos';
import { save } from '../../store/records';
import {
  addMessagePhoto,
  changeUnsentMessage,
  readUnsentMessage,
  useUnsentMessage,
} from '../../store/unsentMessages';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { Toggle } from '../kit/Toggle';

/** About what fits on the one line of a small phone. */
const ONE_LINE = 20;

type Props = {
  incidentId: string;
  /** The report of a guest whom this member may ask a question. */
  guestReportId?: string;
};

export function Composer({ incidentId, guestReportId }: Props) {
  const posters = useText('posters');
  const [asksGuest = false, setAsksGuest] = useKept<boolean>(`asksGuest/${incidentId}`);
  const t = useText('messages');
  const { text, photoPaths } = useUnsentMessage(incidentId);
  const [isPicking, setPicking] = useState(false);
  const { run, error, clear } = useAttempt();

  const change = changeUnsentMessage.bind(null, incidentId);

  const without = (paths: string[], gone: string[]) => paths.filter((path) => !gone.includes(path));

  async function send() {
    await photosSettled();
    const sent = readUnsentMessage(incidentId);
    await save({
      entity: 'message',
      recordId: newId(),
      fields: { incidentId, ...sent, ...(asksGuest && sent.text.trim() && { guestReportId }) },
    });
    // The next message stays inside unless its author chooses otherwise.
    if (asksGuest) void setAsksGuest(undefined);
    setPicking(false);
    // Whatever was added during the save stays.
    await change((now) => ({
      text: now.text.replace(sent.text, ''),
      photoPaths: without(now.photoPaths, sent.photoPaths),
    }));
  }

  return (
    <Stack gap="sm">
      {(isPicking || photoPaths.length > 0) && (
        <PhotoPicker
          paths={photoPaths}
          destination={{ to: 'message', incidentId }}
          onAdd={(path) => addMessagePhoto(incidentId, path)}
          onReplace={(path, marked) =>
            change((now) => ({ photoPaths: withReplaced(now.photoPaths, path, marked) }))
          }
          onRemove={(path) =>
            void change((now) => ({ photoPaths: without(now.photoPaths, [path]) })).then(() => dropFile(path))
          }
        />
      )}
      {guestReportId && (
        <Toggle
          label={posters('ask')}
          hint={posters(asksGuest ? 'askOn' : 'askOff')}
          value={asksGuest}
          onChange={(asks) => void setAsksGuest(asks || undefined)}
        />
      )}
      <Row align="flex-start">
        <RoundButton
          icon="camera-outline"
          label={t('addPhotos')}
          onPress={() => setPicking(!isPicking || photoPaths.length > 0)}
        />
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
              void change(() => ({ text: typed }));
              clear();
            }}
          />
        </Stack>
        <RoundButton
          variant="primary"
          icon="send"
          label={t('send')}
          disabled={!text.trim() && !photoPaths.length}
          onPress={() => run(send)}
        />
      </Row>
    </Stack>
  );
}
