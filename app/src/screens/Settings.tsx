import { roleLabels } from '@incident/core/text/vocabulary';
import { Card } from '../components/kit/Card';
import { ListRow } from '../components/kit/ListRow';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { Screen } from '../components/shared/Screen';
import { LanguageCard } from '../components/Settings/LanguageCard';
import { NotificationsCard } from '../components/Settings/NotificationsCard';
import { host, useWorksOffline } from '../device/host';
import { useSignOut } from '../hooks/useSignOut';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useMe, useOrganisation } from '../store/records';
import { useSession } from '../store/session';

export function Settings({ navigation }: ScreenProps) {
  const t = useText('settings');
  const worksOffline = useWorksOffline();
  const menu = useText('navigation');
  const sync = useText('syncStatus');
  const format = useFormat();
  const me = useMe();
  const organisation = useOrganisation();
  const serverUrl = useSession((session) => session.serverUrl);
  const signOut = useSignOut();

  return (
    <Screen title={menu('Settings')} width="narrow">
      <Card gap="xs">
        <ListRow
          icon="person-circle-outline"
          title={me.name}
          subtitle={me.email}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="business-outline"
          title={organisation.name}
          subtitle={format.phrase(roleLabels[me.role])}
        />
        {navigation.getState().routeNames.includes('Admin') && (
          <ListRow
            icon="people-outline"
            title={menu('Admin')}
            subtitle={t('adminHint')}
            onPress={() => navigation.navigate('Admin')}
          />
        )}
      </Card>
      <LanguageCard />
      <NotificationsCard />
      <Card gap="xs">
        <ListRow icon="server-outline" title={t('server')} subtitle={serverUrl} />
        <ListRow
          icon="sync-outline"
          title={sync('title')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        {!worksOffline && <Notice tone="warning" text={t(host.needsHttps ? 'needsHttps' : 'notStored')} />}
      </Card>
      <PillButton variant="secondary" icon="log-out-outline" label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}
