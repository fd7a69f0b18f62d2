import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { AppText } from './AppText';

export const WIDEST_BUBBLE = '82%';

export function SpeechBubble({ text, mine }: { text: string; mine: boolean }) {
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      <AppText color={mine ? 'onPrimary' : 'heading'} selectable>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: WIDEST_BUBBLE,
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.card,
  },
  mine: { backgroundColor: colors.primary, borderTopRightRadius: radius.sm },
  theirs: {
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: size.hairline,
    borderTopLeftRadius: radius.sm,
  },
});
