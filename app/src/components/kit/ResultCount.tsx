import { formatNumber } from '@incident/core/text/format';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { BAR_TEXT_GROWTH } from '../../theme';
import { useAnnouncement } from './announce';
import { AppText } from './AppText';

export function ResultCount({ count }: { count: number }) {
  const t = useText('list');
  const language = useLanguage();
  const text = t('results', { count, total: formatNumber(count, language) });
  useAnnouncement(text, { changesOnly: true });
  return (
    <AppText variant="caption" role="status" testID="result-count" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
      {text}
    </AppText>
  );
}
