import { loginSchema } from '@incident/core/accounts/protocol';
import { parseOrRefuse } from '@incident/core/records/values';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { LapsedNotice } from '../components/shared/LapsedNotice';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { AccountPage } from '../components/SignIn/AccountPage';
import { CodePrompt } from '../components/SignIn/CodePrompt';
import { DeactivatedNotice } from '../components/SignIn/DeactivatedNotice';
import { emailInput } from '../components/SignIn/inputs';
import { OtherWay } from '../components/SignIn/OtherWay';
import { asksForServer, ServerField } from '../components/SignIn/ServerField';
import { TextField } from '../components/kit/TextField';
import { useAttempt } from '../hooks/useAttempt';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { setServerUrl, signIn, useSession } from '../store/session';

export function SignIn({ navigation }: ScreenProps) {
  const t = useText('account');
  const { serverUrl, lapsed } = useSession();
  const [server, setServer] = useState(serverUrl);
  const [email, setEmail] = useState((lapsed && lapsed.email) || '');
  const [password, setPassword] = useState('');
  const [code, setCode] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const attempt = useAttempt();
  const otherError = attempt.errorBesides('serverUrl', 'email', 'password', 'code');

  const submit = () =>
    attempt.run(async () => {
      if (asksForServer) await setServerUrl(server);
      parseOrRefuse(loginSchema, { email, password });
      await signIn(email, password, code);
    });

  function forgot() {
    // Not as a parameter, which would put it in the browser's history.
    useSession.setState({ typedEmail: email });
    navigation.navigate('ForgotPassword');
  }

  return (
    <AccountPage title={t('signIn')}>
      <LapsedNotice />
      <DeactivatedNotice />
      <ServerField value={server} onChange={setServer} error={attempt.errorFor('serverUrl')} />
      <TextField
        {...emailInput}
        label={t('email')}
        value={email}
        onChangeText={setEmail}
        error={attempt.errorFor('email')}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        secret
        label={t('password')}
        value={password}
        onChangeText={setPassword}
        error={attempt.errorFor('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <CodePrompt attempt={attempt} value={code} onChange={setCode} onSubmit={submit} />
      {otherError && <Notice tone="danger" text={otherError} />}
      <PillButton label={t('signIn')} busy={attempt.busy} onPress={submit} />
      <PillButton variant="text" label={t('forgot')} onPress={forgot} />
      <OtherWay
        question={t('noAccount')}
        label={t('register')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AccountPage>
  );
}
