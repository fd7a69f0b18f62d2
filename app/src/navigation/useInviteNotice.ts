import { translator } from '@incident/core/text/translate';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { confirm } from '../components/kit/confirm';
import { useSignOut } from '../hooks/useSignOut';
import { currentLanguage } from '../i18n/language';
import { currentMe } from '../store/records';
import { useSession } from '../store/sessionState';

const INVITE_LINK = /\/join\/?\?(.*&)?code=/;
/** The system gives the same link for as long as the app runs. */
let hasSeenFirstLink = false;

/** An invite makes a new account, so it has no screen for someone who is signed in. This tells them so. */
export function useInviteNotice(): void {
  const signOut = useEffectEvent(useSignOut());
  useEffect(() => {
    async function explain(url: string | null) {
      if (!url || !INVITE_LINK.test(url) || useSession.getState().status !== 'signedIn') return;
      const t = translator('session', currentLanguage());
      const leaves = await confirm({
        title: t('inviteTitle'),
        text: t('inviteText', { name: currentMe().name }),
        confirmLabel: t('inviteSignOut'),
        cancelLabel: t('inviteStay'),
      });
      if (leaves) await signOut();
    }
    if (!hasSeenFirstLink) void Linking.getInitialURL().then(explain);
    hasSeenFirstLink = true;
    const subscription = Linking.addEventListener('url', ({ url }) => void explain(url));
    return () => subscription.remove();
  }, []);
}
