import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { RoundButton } from './RoundButton';
import { TextField } from './TextField';

/** A value to take elsewhere. It confirms in place, since a toast would lie behind an open sheet. */
export function CopyField({ label, value }: { label: string; value: string }) {
  const common = useText('common');
  const t = useText('share');
  const [copied, setCopied] = useState(false);
  return (
    <TextField
      label={label}
      value={value}
      readOnly
      selectTextOnFocus
      hint={copied ? common('copied') : undefined}
      trailing={
        <RoundButton
          variant="plain"
          icon={copied ? 'checkmark' : 'copy-outline'}
          label={t('copy', { label })}
          onPress={async () => setCopied(await setStringAsync(value))}
        />
      }
    />
  );
}
