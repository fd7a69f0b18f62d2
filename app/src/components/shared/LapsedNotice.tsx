import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useText } from '../../i18n/useText';
import { checkEndedSignIns, useSession } from '../../store/session';
import { useUnsyncedCount } from '../../store/sync';
import { Notice } from '../kit/Notice';

const RECHECK_MS = 30_000;

/** On Sign in, after the server has ended a sign-in: what waits, and a way to report all the same. */
export function LapsedNotice() {
  const t = useText('session');
  const navigation = useNavigation();
  const lapsed = useSession((session) => session.lapsed);
  const unsigned = useUnsyncedCount();

  useEffect(() => {
    const timer = lapsed ? setInterval(checkEndedSignIns, RECHECK_MS) : undefined;
    return () => clearInterval(timer);
  }, [lapsed]);

  if (!lapsed) return null;
  const { email, waiting: count } = lapsed;
  return (
    <>
      {unsigned > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t('unsignedTitle', { count: unsigned })}
          text={t('unsignedText', { count: unsigned })}
        />
      )}
      <Notice
        tone="warning"
        title={t('lapsedTitle')}
        text={count ? t('lapsedWaiting', { count, email }) : t('lapsedIdle', { email })}
        action={{ label: t('reportNow'), onPress: () => navigation.navigate('QuickReport') }}
      />
    </>
  );
}
