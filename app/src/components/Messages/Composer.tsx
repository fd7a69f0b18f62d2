import { useState } from 'react';
import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { keep, readKept, useKept } from '../../store/kept';
import { dropFile } from '../../store/media';
import { photosSettled } from '../../store/photos';
import { save } from '../../store/records';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';

type Unsent = { text: string; photoPaths: string[] };

const blank: Unsent = { text: '', photoPaths: [] };

/** About what fits on the one line of a small phone. */
const ONE_LINE = 20;

export function Composer({ incidentId }: { incidentId: string }) {
  const t = useText('messages');
  const name = `message/${incidentId}`;
  const [{ text, photoPaths } = blank] = useKept<Unsent>(name);
  const [isPicking, setPicking] = useState(false);
  const { run, error, clear } = useAttempt();

  function change(edit: (unsent: Unsent) => Partial<Unsent>): Promise<void> {
    const before = readKept<Unsent>(name) ?? blank;
    const after = { ...before, ...edit(before) };
    return keep(name, after.text || after.photoPaths.length ? after : undefined);
  }

  const without = (paths: string[], gone: string[]) => paths.filter((path) => !gone.includes(path));

  async function send() {
    await photosSettled();
    const sent = readKept<Unsent>(name) ?? blank;
    await save({ entity: 'message', recordId: newId(), fields: { incidentId, ...sent } });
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
          onAdd={(path) => change((now) => ({ photoPaths: [...now.photoPaths, path] }))}
          onRemove={(path) =>
            void change((now) => ({ photoPaths: without(now.photoPaths, [path]) })).then(() => dropFile(path))
          }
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
