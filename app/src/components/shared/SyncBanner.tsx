import { holdsOnlyFiles } from '@incident/core/sync/media';
import { useNavigation } from '@react-navigation/native';
import { useWorksOffline } from '../../device/host';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useOnline, useSyncStatus, useUnsyncedCount } from '../../store/sync';
import { Notice } from '../kit/Notice';
import { ProgressBar } from '../kit/ProgressBar';
import { Stack } from '../kit/Stack';

/** Says what has not reached the server, and why. It shows nothing when all is well. */
export function SyncBanner() {
  const t = useText('sync');
  const worksOffline = useWorksOffline();
  const format = useFormat();
  const navigation = useNavigation();
  const online = useOnline();
  const count = useUnsyncedCount();
  const refused = useSyncStatus((status) => status.refused);
  const syncing = useSyncStatus((status) => status.syncing);
  const failure = useSyncStatus((status) => status.failure);
  const download = useSyncStatus((status) => status.download);

  const shared = { testID: 'sync-banner', onPress: () => navigation.navigate('SyncStatus') };
  const withCount = (text: string) => (count ? `${text} · ${t('unsynced', { count })}` : text);

  if (refused) {
    const text = t('refused', { count: refused });
    return <Notice {...shared} tone="danger" text={count > refused ? withCount(text) : text} />;
  }
  if (!online) {
    const text = withCount(t(!worksOffline ? 'offlineNotStored' : count ? 'offline' : 'offlineIdle'));
    return <Notice {...shared} tone="warning" icon="cloud-offline-outline" text={text} />;
  }
  if (failure) {
    const text = withCount(t(holdsOnlyFiles(failure) ? 'filesWait' : 'failing'));
    return <Notice {...shared} tone="warning" text={text} />;
  }
  if (download) {
    const text = t('downloading', {
      received: format.number(download.received),
      total: format.number(download.total),
    });
    return (
      <Stack gap="xs">
        <Notice {...shared} icon="cloud-download-outline" text={withCount(text)} />
        <ProgressBar value={download.received / download.total} label={text} />
      </Stack>
    );
  }
  if (!count) return null;
  const text = syncing ? withCount(t('sending')) : t('unsynced', { count });
  return <Notice {...shared} tone="warning" icon="cloud-upload-outline" text={text} />;
}
