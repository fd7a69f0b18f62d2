import { useText } from '../../i18n/useText';
import { useSession } from '../../store/session';
import { Notice } from '../kit/Notice';

export function DeactivatedNotice() {
  const t = useText('session');
  const deactivated = useSession((session) => session.deactivated);
  if (!deactivated) return null;
  const { unsent: count } = deactivated;
  return (
    <>
      <Notice tone="warning" title={t('deactivatedTitle')} text={t('deactivatedText')} />
      {count > 0 && <Notice tone="danger" text={t('deactivatedUnsent', { count })} />}
    </>
  );
}
