import { inviteAppUrl, parseInviteUrl } from '@incident/core/accounts/inviteLink';
import { passwordLimits, signUpSchema } from '@incident/core/accounts/protocol';
import type { Industry } from '@incident/core/records/organisation';
import { parseOrRefuse } from '@incident/core/records/values';
import { industryLabels } from '@incident/core/text/vocabulary';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Linking, type TextInput } from 'react-native';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { Segments } from '../components/kit/Segments';
import { AccountPage } from '../components/SignIn/AccountPage';
import { emailInput } from '../components/SignIn/inputs';
import { OtherWay } from '../components/SignIn/OtherWay';
import { asksForServer, ServerField } from '../components/SignIn/ServerField';
import { TextField } from '../components/kit/TextField';
import { useAttempt } from '../hooks/useAttempt';
import { useWide } from '../hooks/useWide';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { setServerUrl, signUp, useSession } from '../store/session';

const ways = ['join', 'found'] as const;
const typedFields = ['inviteCode', 'organisation.name', 'name', 'email', 'password'] as const;
type TypedField = (typeof typedFields)[number];

/** The page is taller than a small phone, so a refused field may be out of sight. */
const bringIntoView = (input: TextInput | null) => input?.focus();

type Props = ScreenProps<{ code?: string; server?: string } | undefined>;

export function SignUp(props: Props) {
  // Another invite link, opened while this screen is up, starts the page afresh.
  return <SignUpPage key={props.route.params?.code} {...props} />;
}

function SignUpPage({ navigation, route: { params } }: Props) {
  const t = useText('account');
  const format = useFormat();
  const wide = useWide();
  const serverUrl = useSession((session) => session.serverUrl);
  const [way, setWay] = useState<(typeof ways)[number]>('join');
  const [server, setServer] = useState(params?.server ?? serverUrl);
  const [industry, setIndustry] = useState<Industry>('general');
  const [typed, setTyped] = useState<Partial<Record<TypedField, string>>>({ inviteCode: params?.code });
  const attempt = useAttempt();
  const otherError = attempt.errorBesides('serverUrl', ...typedFields);

  const valueOf = (field: TypedField) => typed[field] ?? '';
  const bind = (field: TypedField) => ({
    value: valueOf(field),
    error: attempt.errorFor(field),
    ref: attempt.errorFor(field) ? bringIntoView : undefined,
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [field]: text })),
  });

  function typeCode(text: string) {
    const link = parseInviteUrl(text);
    if (link) setServer(link.server);
    bind('inviteCode').onChangeText(link?.code ?? text);
  }

  const submit = () =>
    attempt.run(async () => {
      if (asksForServer) await setServerUrl(server);
      const timeZone = getCalendars()[0].timeZone ?? undefined;
      const registration = {
        name: valueOf('name'),
        email: valueOf('email'),
        password: valueOf('password'),
        language: format.language,
        ...(way === 'join'
          ? { inviteCode: valueOf('inviteCode') }
          : { organisation: { name: valueOf('organisation.name'), industry, timeZone } }),
      };
      parseOrRefuse(signUpSchema, registration);
      await signUp(registration);
    });

  const appLink =
    !asksForServer && !wide && params?.code && inviteAppUrl({ code: params.code, server: serverUrl });

  return (
    <AccountPage title={t('register')}>
      <Segments
        label={t('way')}
        options={ways.map((value) => ({ value, label: t(value) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'join' ? (
        <TextField
          {...bind('inviteCode')}
          onChangeText={typeCode}
          label={t('inviteCode')}
          hint={params?.code ? undefined : t('inviteCodeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <>
          <TextField {...bind('organisation.name')} label={t('organisation')} hint={t('organisationHint')} />
          <ChoiceChips
            label={t('industry')}
            options={format.options(industryLabels)}
            value={industry}
            onChange={setIndustry}
          />
        </>
      )}
      <ServerField value={server} onChange={setServer} error={attempt.errorFor('serverUrl')} />
      <TextField {...bind('name')} label={t('name')} autoComplete="name" autoCapitalize="words" />
      <TextField {...bind('email')} {...emailInput} label={t('email')} />
      <TextField
        {...bind('password')}
        secret
        label={t('password')}
        hint={t('passwordHint', passwordLimits)}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {otherError && <Notice tone="danger" text={otherError} />}
      <PillButton label={t('register')} busy={attempt.busy} onPress={submit} />
      <OtherWay question={t('hasAccount')} label={t('signIn')} onPress={() => navigation.popTo('SignIn')} />
      {!!appLink && (
        <PillButton
          variant="text"
          icon="phone-portrait-outline"
          label={t('openInApp')}
          onPress={() => Linking.openURL(appLink)}
        />
      )}
    </AccountPage>
  );
}
