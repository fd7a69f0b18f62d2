import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWide } from '../../hooks/useWide';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Gradient } from '../kit/Gradient';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';

function partOfDay(hour: number) {
  if (hour < 6) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const t = useText('home');
  const menu = useText('navigation');
  const format = useFormat();
  const navigation = useNavigation();
  const wide = useWide();
  const now = new Date(useNow());
  const [firstName] = useMe().name.split(' ');
  return (
    <Gradient style={[styles.card, wide && styles.wideCard]}>
      <Stack gap="xxs" style={styles.words}>
        <AppText variant="title" color="onPrimary" numberOfLines={2}>
          {t(partOfDay(now.getHours()), { name: firstName })}
        </AppText>
        <AppText color="onPrimaryMuted">{format.date(now, 'weekday')}</AppText>
      </Stack>
      <PillButton
        variant="secondary"
        icon="add"
        label={menu('reportIncident')}
        onPress={() => navigation.navigate('QuickReport')}
        style={styles.button}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg, borderRadius: radius.card },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xl,
  },
  words: { flexShrink: 1 },
  button: { minHeight: size.button, borderWidth: 0 },
});
