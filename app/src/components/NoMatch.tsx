import { listText } from '../i18n/incidents';
import { useText } from '../i18n/useText';
import { EmptyState } from './EmptyState';

export function NoMatch({ onClear }: { onClear: () => void }) {
  const t = useText(listText);
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatch')}
      text={t('noMatchHint')}
      action={{ label: t('clear'), onPress: onClear }}
    />
  );
}
