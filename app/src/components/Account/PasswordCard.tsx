import { changePasswordSchema } from '@incident/core/accounts/passwords';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { TextField } from '../kit/TextField';
import { NewPasswordField } from './NewPasswordField';

export function PasswordCard() {
  const t = useText('myAccount');
  const account = useText('account');
  const [currentPassword, setCurrentPassword] = useState('');
  const [password, setPassword] = useState('');
  const [changed, setChanged] = useState(false);
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const otherError = errorBesides('currentPassword', 'password');

  const submit = () =>
    run(async () => {
      setChanged(false);
      await api.post('/me/password', parseOrRefuse(changePasswordSchema, { currentPassword, password }));
      setCurrentPassword('');
      setPassword('');
      setChanged(true);
    });

  return (
    <Card title={account('password')}>
      <TextField
        secret
        label={t('currentPassword')}
        value={currentPassword}
        onChangeText={setCurrentPassword}
        error={errorFor('currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        error={errorFor('password')}
        onSubmitEditing={submit}
      />
      {otherError && <Notice tone="danger" text={otherError} />}
      {changed && <Notice tone="success" text={t('changed')} />}
      <PillButton variant="secondary" label={t('changePassword')} busy={busy} onPress={submit} />
    </Card>
  );
}
