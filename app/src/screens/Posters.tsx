import type { Poster } from '@incident/core/posters/protocol';
import { compareText } from '@incident/core/text/order';
import { useNavigation } from '@react-navigation/native';
import { useFetched } from '../api/useFetched';
import { ReachNotice } from '../components/Invite/ReachNotice';
import { AppText } from '../components/kit/AppText';
import { EmptyState } from '../components/kit/EmptyState';
import { Loading } from '../components/kit/Loading';
import { PosterCard } from '../components/Posters/PosterCard';
import { FetchError } from '../components/shared/FetchError';
import { Screen } from '../components/shared/Screen';
import { useText } from '../i18n/useText';
import { useRecords } from '../store/records';

export function Posters() {
  const t = useText('posters');
  const navigation = useNavigation();
  const sites = [...useRecords('site')].sort((a, b) => compareText(a.name, b.name));
  const list = useFetched<{ items: Poster[] }>('/posters');
  const posters = list.data?.items;
  const [first] = posters ?? [];

  return (
    <Screen title={t('title')} width="narrow">
      {sites.length === 0 ? (
        <EmptyState
          icon="qr-code-outline"
          title={t('noSites')}
          text={t('purpose')}
          action={{ label: t('addSite'), onPress: () => navigation.navigate('Sites') }}
        />
      ) : (
        <AppText>{t('purpose')}</AppText>
      )}
      <FetchError of={list} />
      {!posters && !list.error && <Loading />}
      {first && <ReachNotice link={first.url} localOnly={first.localOnly} />}
      {posters &&
        sites.flatMap((site) => {
          const own = posters.filter(({ siteId }) => siteId === site.id);
          return (own.length > 0 || site.archived ? own : [undefined]).map((poster) => (
            <PosterCard key={poster?.id ?? site.id} site={site} poster={poster} onChanged={list.reload} />
          ));
        })}
    </Screen>
  );
}
