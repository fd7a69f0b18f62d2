import { can } from '@incident/core/rules/permissions';
import { Fragment } from 'react';
import { EmergencyCalls } from '../components/Emergency/EmergencyCalls';
import { useContactGroups } from '../components/Emergency/useContactGroups';
import { useDial } from '../components/Emergency/useDial';
import { EmptyState } from '../components/kit/EmptyState';
import { PillButton } from '../components/kit/PillButton';
import { RoundButton } from '../components/kit/RoundButton';
import { SectionHeading } from '../components/kit/SectionHeading';
import { Screen } from '../components/shared/Screen';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useMe } from '../store/records';

/** Every number, for whoever needs help before there is time to report. */
export function Emergency({ navigation }: ScreenProps) {
  const t = useText('contacts');
  const report = useText('report');
  const dial = useDial();
  const groups = useContactGroups();
  const administers = can(useMe(), 'administer');
  return (
    <Screen
      title={t('title')}
      width="narrow"
      actions={
        administers && (
          <RoundButton
            icon="create-outline"
            label={t('manage')}
            onPress={() => navigation.navigate('Contacts')}
          />
        )
      }
    >
      <PillButton variant="danger" icon="call" label={report('call')} onPress={() => dial('112')} />
      {groups.length === 0 && (
        <EmptyState icon="call-outline" title={t('none')} text={t(administers ? 'purpose' : 'askAdmin')} />
      )}
      {groups.map(({ key, title, contacts }) => (
        <Fragment key={key}>
          <SectionHeading title={title} />
          <EmergencyCalls contacts={contacts} />
        </Fragment>
      ))}
    </Screen>
  );
}
