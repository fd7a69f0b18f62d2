import { confirm } from '../components/confirm';
import { syncText } from '../i18n/sync';
import { useText } from '../i18n/useText';
import { signOut } from '../store/session';
import { currentSyncStatus } from '../store/sync';

/** Signs out, after a warning if work has not been sent. */
export function useSignOut(): () => Promise<void> {
  const t = useText(syncText);
  return async () => {
    const count = currentSyncStatus().unsynced.size;
    const question = {
      title: t('signOutTitle', { count }),
      text: t('signOutText'),
      confirmLabel: t('signOutAnyway'),
      cancelLabel: t('staySignedIn'),
      danger: true,
    };
    if (!count || (await confirm(question))) await signOut();
  };
}
