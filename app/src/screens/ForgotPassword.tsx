import { forgotPasswordSchema, type ForgotReply } from '@incident/core/accounts/passwords';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../api/client';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { AccountPage } from '../components/SignIn/AccountPage';
import { emailInput } from '../components/SignIn/inputs';
import { asksForServer, ServerField } from '../components/SignIn/ServerField';
import { TextField } from '../components/kit/TextField';
import { useAttempt } from '../hooks/useAttempt';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { setServerUrl, useSession } from '../store/session';

export function ForgotPassword({ navigation }: ScreenProps) {
  const t = useText('myAccount');
  const account = useText('account');
  const [server, setServer] = useState(useSession.getState().serverUrl);
  const [email, setEmail] = useState(useSession.getState().typedEmail ?? '');
  const [answer, setAnswer] = useState<ForgotReply & { email: string }>();
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const otherError = errorBesides('serverUrl', 'email');

  const submit = () =>
    run(async () => {
      setAnswer(undefined);
      if (asksForServer) await setServerUrl(server);
      const request = parseOrRefuse(forgotPasswordSchema, { email });
      setAnswer({ ...request, ...(await api.post<ForgotReply>('/auth/forgot-password', request)).data });
    });

  return (
    <AccountPage title={t('forgotTitle')}>
      <ServerField value={server} onChange={setServer} error={errorFor('serverUrl')} />
      <TextField
        {...emailInput}
        label={account('email')}
        value={email}
        onChangeText={setEmail}
        error={errorFor('email')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {otherError && <Notice tone="danger" text={otherError} />}
      {answer?.canMail && <Notice tone="success" text={t('mailing', { email: answer.email })} />}
      {answer?.canMail === false && <Notice tone="warning" text={t('noMail')} />}
      <PillButton label={t('askLink')} busy={busy} onPress={submit} />
      <PillButton variant="text" label={t('backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AccountPage>
  );
}
