import { useState, type ComponentProps } from 'react';
import { useText } from '../../i18n/useText';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { orRecovery?: boolean };

/** A phone's number pad has no letters, so a recovery code gets a field of its own. */
export function CodeField({ orRecovery, ...input }: Props) {
  const t = useText('twoFactor');
  const [isRecovery, setIsRecovery] = useState(false);
  const shared = { autoCorrect: false, enterKeyHint: 'go', ...input } as const;

  function toggle() {
    input.onChangeText?.('');
    setIsRecovery(!isRecovery);
  }

  return (
    <Stack gap="xs">
      {isRecovery ? (
        <TextField
          key="recovery"
          {...shared}
          label={t('recoveryCode')}
          hint={t('recoveryHint')}
          autoCapitalize="characters"
          autoComplete="off"
        />
      ) : (
        <TextField
          {...shared}
          label={t('code')}
          hint={t('codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      )}
      {orRecovery && (
        <PillButton variant="text" label={t(isRecovery ? 'useApp' : 'useRecovery')} onPress={toggle} />
      )}
    </Stack>
  );
}
