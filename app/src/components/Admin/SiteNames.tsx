import { compareText } from '@incident/core/text/order';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { AppText } from '../kit/AppText';

/** A supervisor's sites. */
export function SiteNames({ siteIds, align }: { siteIds: readonly string[] | undefined; align?: 'center' }) {
  const t = useText('members');
  const names = useRecords('site')
    .filter(({ id }) => siteIds?.includes(id))
    .map(({ name }) => name)
    .sort((a, b) => compareText(a, b));
  return (
    <AppText variant="caption" align={align}>
      {names.length > 0 ? names.join(' · ') : t('noSites')}
    </AppText>
  );
}
