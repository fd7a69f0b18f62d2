import { syncText } from '../i18n/sync';
import { useText } from '../i18n/useText';
import { continueWithoutSignIn, useSession } from '../store/session';
import { useUnsyncedCount } from '../store/sync';
import { Notice } from './Notice';

/** On Sign in, after the server has ended a sign-in: what waits, and a way to report all the same. */
export function LapsedNotice() {
  const t = useText(syncText);
  const lapsed = useSession((session) => session.lapsed);
  const email = useSession((session) => session.workspace?.account.member.email);
  const count = useUnsyncedCount();
  if (!lapsed) return null;
  return (
    <Notice
      tone="warning"
      title={t('lapsedTitle')}
      text={count ? t('lapsedWaiting', { count, email }) : t('lapsedIdle', { email })}
      action={{ label: t('carryOn'), onPress: continueWithoutSignIn }}
    />
  );
}
