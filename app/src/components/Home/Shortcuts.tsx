import { observationTypes } from '@incident/core/records/observation';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon, type IconName } from '../kit/Icon';
import { observationIcons, recordedTypes } from '../Observations/types';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';

type TileProps = { name: string; icon: IconName; count: number; onPress: () => void };

function Tile({ name, icon, count, onPress }: TileProps) {
  const total = useFormat().number(count);
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Row justify="space-between">
        <Icon name={icon} size="lg" color={colors.onPrimary} />
        <AppText variant="heading" color="onPrimary">
          {total}
        </AppText>
      </Row>
      <AppText variant="label" color="onPrimary">
        {name}
      </AppText>
    </Touchable>
  );
}

export function Shortcuts() {
  const t = useText('observations');
  const navigation = useNavigation();
  const observations = useRecords('observation');
  const incidents = useRecords('incident');
  const counts = useMemo(
    () =>
      observationTypes
        .map((type) => ({ type, count: observations.filter((found) => found.type === type).length }))
        // A companion module gets its tile once it has sent something.
        .filter(({ type, count }) => count > 0 || recordedTypes.some((recorded) => recorded === type)),
    [observations],
  );
  const drafts = useMemo(() => incidents.filter(({ status }) => status === 'draft').length, [incidents]);
  return (
    <Row wrap gap="md" align="stretch">
      {counts.map(({ type, count }) => (
        <Tile
          key={type}
          name={t(type)}
          icon={observationIcons[type]}
          count={count}
          onPress={() => navigation.navigate('Observations', { type })}
        />
      ))}
      <Tile
        name={t('drafts')}
        icon="create-outline"
        count={drafts}
        onPress={() => navigation.navigate('Incidents', { status: 'draft' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: size.thumbnail,
    gap: space.xs,
    padding: space.md + space.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
});
