import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';

/** Warns of a link that phones cannot reach, or cannot use in full. */
export function ReachNotice({ link, localOnly }: { link: string; localOnly: boolean }) {
  const t = useText('invite');
  if (localOnly) return <Notice tone="warning" title={t('localOnly')} text={t('localOnlyHint')} />;
  return link.startsWith('http:') && <Notice text={t('plainHttp')} />;
}
