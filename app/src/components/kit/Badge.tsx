import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'info', icon }: Props) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size="sm" color={text} />}
      <AppText variant="small" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
