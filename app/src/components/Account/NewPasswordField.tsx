import { passwordLimits } from '@incident/core/accounts/protocol';
import type { ComponentProps } from 'react';
import { accountText } from '../../i18n/account';
import { myAccountText } from '../../i18n/myAccount';
import { useText } from '../../i18n/useText';
import { TextField } from '../TextField';

export function NewPasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const t = useText(myAccountText);
  const account = useText(accountText);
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
