import { useNavigation } from '@react-navigation/native';
import { useText } from '../../i18n/useText';
import { EmptyState } from '../kit/EmptyState';
import { OnceSynced } from './OnceSynced';
import { Screen } from './Screen';

/** The whole screen, for a link to a record that this device does not hold. */
export function MissingRecord({ title }: { title: string }) {
  const t = useText('incidentDetail');
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <OnceSynced>
        <EmptyState
          icon="help-circle-outline"
          title={t('missing')}
          text={t('missingHint')}
          action={{ label: t('toHome'), onPress: () => navigation.navigate('Home') }}
        />
      </OnceSynced>
    </Screen>
  );
}
