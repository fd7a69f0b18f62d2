import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { AppText } from './AppText';

const HIGHEST_COUNT_SHOWN = 99;

/** A red count of what is unread, hidden at zero. */
export function Counter({ count = 0, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View style={[styles.counter, style]}>
      <AppText variant="small" color="onPrimary" allowFontScaling={false}>
        {count > HIGHEST_COUNT_SHOWN ? `${HIGHEST_COUNT_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    minWidth: size.counter,
    height: size.counter,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
