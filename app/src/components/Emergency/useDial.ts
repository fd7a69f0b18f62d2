import { dialLink } from '@incident/core/records/contact';
import { Linking } from 'react-native';
import { useText } from '../../i18n/useText';
import { toast } from '../kit/toast';

export function useDial(): (phone: string) => void {
  const t = useText('report');
  return (phone) => void Linking.openURL(dialLink(phone)).catch(() => toast(t('cannotCall'), 'error'));
}
