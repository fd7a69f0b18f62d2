import { closingEdit } from '@incident/core/changes/steps';
import { looseEndsOf } from '@incident/core/investigation/looseEnds';
import { Refusal } from '@incident/core/problems';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useKept } from '../../store/kept';
import { save } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { useWording } from '../StandardForm/useWording';
import type { FileProps } from './props';

/** Lists what a full investigation leaves open, and closes it with a reason. A reason that was typed is kept. */
export default function CloseSheet({ answers, onClose }: FileProps & { onClose: () => void }) {
  const t = useText('investigation');
  const field = useText('fields');
  const detail = useText('incidentDetail');
  const wording = useWording();
  const attempt = useAttempt();
  const { incident } = answers.file;
  const [reason = '', setReason] = useKept<string>(`closeReason/${incident.id}`);

  async function close(): Promise<void> {
    if (!reason.trim()) throw new Refusal('required', { field: 'closeReason' });
    const edit = closingEdit(incident, answers.form.id);
    await save({ ...edit, fields: { ...edit.fields, closeReason: reason } });
    setReason(undefined);
    onClose();
  }

  const error = attempt.errorBesides('closeReason');
  const footer = (
    <>
      {error && <Notice tone="danger" text={error} />}
      <TextField
        multiline
        short
        label={field('closeReason')}
        value={reason}
        error={attempt.errorFor('closeReason')}
        onChangeText={(text) => {
          setReason(text);
          attempt.clear();
        }}
      />
      <PillButton label={detail('closeAnyway')} busy={attempt.busy} onPress={() => attempt.run(close)} />
    </>
  );
  return (
    <Sheet title={t('closeTitle')} {...{ footer, onClose }}>
      {looseEndsOf(answers, wording).map(({ kind, items }) => (
        <Stack key={kind} gap="xs" testID={`loose-${kind}`}>
          <AppText variant="strong" color={kind === 'openFlags' ? 'danger' : undefined}>
            {t(kind)}
          </AppText>
          {items.map((item, index) => (
            <Row key={index} align="flex-start">
              <AppText aria-hidden>•</AppText>
              <AppText grow>{item}</AppText>
            </Row>
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
