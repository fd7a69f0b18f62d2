import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';
import { useDial } from './useDial';

export function CallFirst() {
  const t = useText('report');
  const dial = useDial();
  return (
    <Notice
      tone="danger"
      icon="call-outline"
      title={t('callFirst')}
      text={t('callFirstWhy')}
      action={{ label: t('call'), onPress: () => dial('112') }}
    />
  );
}
