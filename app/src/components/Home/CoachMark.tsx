import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { readPreference, writePreference } from '../../store/preferences';
import { colors, radius, shadow, size, space } from '../../theme';
import { AppText } from '../kit/AppText';

const SHOWN_FOR_MS = 7000;

/** Points at the "+" once per device. Touches pass through it, so it never stands in the way of a report. */
export function CoachMark() {
  const t = useText('home');
  const [visible, setVisible] = useState(false);

  useEffect(() => {
    void readPreference('coachMarkSeen').then((seen) => {
      if (seen) return;
      setVisible(true);
      void writePreference('coachMarkSeen', 'yes');
    });
    const timer = setTimeout(() => setVisible(false), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!visible) return null;
  return (
    <View style={styles.anchor}>
      <View style={styles.bubble}>
        <AppText variant="label" color="onPrimary" align="center">
          {t('coachMark')}
        </AppText>
      </View>
      <View style={styles.tip} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: size.raisedButton - space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    ...shadow.raised,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.primaryDark,
  },
  tip: {
    width: space.md,
    height: space.md,
    marginTop: -space.md / 2,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.primaryDark,
  },
});
