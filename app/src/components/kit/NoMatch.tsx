import { useText } from '../../i18n/useText';
import { EmptyState } from './EmptyState';

export function NoMatch({ onClear }: { onClear: () => void }) {
  const t = useText('list');
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatch')}
      text={t('noMatchHint')}
      action={{ label: t('clear'), onPress: onClear }}
    />
  );
}
