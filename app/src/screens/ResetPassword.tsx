import { resetPasswordSchema } from '@incident/core/accounts/passwords';
import { parseOrRefuse } from '@incident/core/records/values';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { api } from '../api/client';
import { NewPasswordField } from '../components/Account/NewPasswordField';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { AccountPage } from '../components/SignIn/AccountPage';
import { useAttempt } from '../hooks/useAttempt';
import { problemIn, useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { syncNow } from '../store/sync';

export function ResetPassword({ route, navigation }: ScreenProps<{ token?: string } | undefined>) {
  const t = useText('myAccount');
  const common = useText('common');
  const [password, setPassword] = useState('');
  const [isDone, setIsDone] = useState(false);
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const otherError = errorBesides('password');

  const describe = useProblemText();
  const token = route.params?.token ?? '';
  const [spent, setSpent] = useState<{ token: string; cause: unknown }>();

  // Any other failure, such as no network, shows when the password is saved.
  useEffect(() => {
    api.post('/auth/check-reset-link', { token }).catch((cause: unknown) => {
      if (problemIn(cause)?.code === 'reset_link_invalid') setSpent({ token, cause });
    });
  }, [token]);
  const refusal = spent?.token === token ? describe(spent.cause) : undefined;

  const submit = () =>
    run(async () => {
      const request = { token, password };
      await api.post('/auth/reset-password', parseOrRefuse(resetPasswordSchema, request));
      setIsDone(true);
      // If that member is signed in here, this finds out that the sign-in has ended.
      void syncNow();
    });

  // To Sign in, or to Home for someone who is signed in.
  const leave = () =>
    navigation.dispatch(({ routeNames: [name = 'SignIn'] }) => CommonActions.reset({ routes: [{ name }] }));

  return (
    <AccountPage title={t('resetTitle')}>
      {isDone || refusal ? (
        <>
          {isDone ? (
            <Notice tone="success" text={t('wasReset')} />
          ) : (
            <Notice tone="danger" text={refusal ?? ''} />
          )}
          <PillButton label={t('carryOn')} onPress={leave} />
        </>
      ) : (
        <>
          <NewPasswordField
            value={password}
            onChangeText={setPassword}
            error={errorFor('password')}
            onSubmitEditing={submit}
          />
          {otherError && <Notice tone="danger" text={otherError} />}
          <PillButton label={t('savePassword')} busy={busy} onPress={submit} />
          <PillButton variant="text" label={common('cancel')} onPress={leave} />
        </>
      )}
    </AccountPage>
  );
}
