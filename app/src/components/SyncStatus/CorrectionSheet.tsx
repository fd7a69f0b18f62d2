import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { retryRefused } from '../../store/sync';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { TextField } from '../kit/TextField';
import type { FieldLine } from './useEntryWords';

type Props = { entryKey: string; lines: readonly FieldLine[]; visible: boolean; onClose: () => void };

const oneLineFields = ['title', 'name', 'address'];

/** Stays mounted while closed, so that closing it loses nothing typed. */
export function CorrectionSheet({ entryKey, lines, visible, onClose }: Props) {
  const t = useText('syncStatus');
  const attempt = useAttempt();
  const [corrections, setCorrections] = useState<Record<string, string>>({});
  const otherError = attempt.errorBesides(...lines.map(({ field }) => field));
  const send = async () => {
    if (await attempt.run(() => retryRefused(entryKey, corrections))) onClose();
  };
  return (
    <Sheet
      title={t('editTitle')}
      visible={visible}
      onClose={onClose}
      footer={<PillButton label={t('sendAgain')} busy={attempt.busy} onPress={send} />}
    >
      {lines.map(({ field, label, value }) => (
        <TextField
          key={field}
          label={label}
          value={corrections[field] ?? value}
          multiline={!oneLineFields.includes(field)}
          error={attempt.errorFor(field)}
          onChangeText={(text) => setCorrections({ ...corrections, [field]: text })}
        />
      ))}
      {otherError && <Notice tone="danger" text={otherError} />}
    </Sheet>
  );
}
