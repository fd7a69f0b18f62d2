import { confirm } from '../components/kit/confirm';
import { useText } from '../i18n/useText';
import { unfinishedReports } from '../store/unfinishedReports';
import { signOut } from '../store/session';
import { currentSyncStatus } from '../store/sync';

/** Signs out, after a warning if work has not been sent or a report is unfinished. */
export function useSignOut(): () => Promise<void> {
  const t = useText('session');
  return async () => {
    const unsent = currentSyncStatus().unsynced.size;
    const unfinished = unfinishedReports().length;
    const question = {
      title: unsent ? t('signOutTitle', { count: unsent }) : t('unfinishedTitle', { count: unfinished }),
      text: [unsent && t('signOutText'), unfinished && t('unfinishedText')].filter(Boolean).join('\n\n'),
      confirmLabel: t('signOutAnyway'),
      cancelLabel: t('staySignedIn'),
      danger: true,
    };
    if (!(unsent || unfinished) || (await confirm(question))) await signOut();
  };
}
