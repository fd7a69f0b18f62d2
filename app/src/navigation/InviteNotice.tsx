import { translator } from '@incident/core/text/translate';
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { confirm } from '../components/kit/confirm';
import { useSignOut } from '../hooks/useSignOut';
import { currentLanguage } from '../i18n/language';
import { currentMe } from '../store/records';
import { useSession } from '../store/sessionState';

const INVITE_PATH = /\/join\?(.*&)?code=.*/;
const isSignedIn = () => useSession.getState().status === 'signedIn';
/** The system gives the same first link for as long as the app runs. */
let hasSeenFirstLink = false;

/** An invite makes a new account, so it has no screen for someone who is signed in. This tells them so. */
export function InviteNotice({ canSignUp }: { canSignUp: boolean }) {
  const signOut = useSignOut();
  const linkTo = useLinkTo();
  const awaited = useRef<string>(undefined);

  const explain = useEffectEvent(async (url: string | null) => {
    const path = url && INVITE_PATH.exec(url)?.[0];
    if (!path || !isSignedIn()) return;
    const t = translator('session', currentLanguage());
    const leaves = await confirm({
      title: t('inviteTitle'),
      text: t('inviteText', { name: currentMe().name }),
      confirmLabel: t('inviteSignOut'),
      cancelLabel: t('inviteStay'),
    });
    if (!leaves) return;
    awaited.current = path;
    await signOut();
    if (isSignedIn()) awaited.current = undefined;
  });

  useEffect(() => {
    if (!hasSeenFirstLink) void Linking.getInitialURL().then((url) => explain(url));
    hasSeenFirstLink = true;
    const subscription = Linking.addEventListener('url', ({ url }) => void explain(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canSignUp || !awaited.current) return;
    linkTo(awaited.current);
    awaited.current = undefined;
  }, [linkTo, canSignUp]);

  return null;
}
