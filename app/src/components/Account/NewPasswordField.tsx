import { passwordLimits } from '@incident/core/accounts/protocol';
import type { ComponentProps } from 'react';
import { useText } from '../../i18n/useText';
import { TextField } from '../kit/TextField';

export function NewPasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const t = useText('myAccount');
  const account = useText('account');
  return (
    <TextField
      secret
      label={t('newPassword')}
      hint={account('passwordHint', passwordLimits)}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
