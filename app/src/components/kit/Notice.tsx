import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones, type Tone } from '../../theme';
import { useAnnouncement } from './announce';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

type Link = { label: string; onPress: () => void };

type Props = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Links below the text. */
  action?: Link | Link[];
  /** Makes the whole notice a button with a chevron. Use this or `action`. */
  onPress?: () => void;
  testID?: string;
};

export function Notice({
  text,
  title,
  tone = 'info',
  icon = toneIcons[tone],
  action,
  onPress,
  testID,
}: Props) {
  // One that leads somewhere is a button, and one that only explains is part of its page.
  useAnnouncement(onPress ? undefined : [title, text].filter(Boolean).join('. '), {
    changesOnly: tone === 'info' || tone === 'neutral',
  });
  const { fill, text: color } = tones[tone];
  const shared = { testID, style: [styles.notice, { backgroundColor: fill }] };
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Stack gap="xxs" grow>
        <AppText variant="label" style={{ color }}>
          {title ?? text}
        </AppText>
        {title !== undefined && (
          <AppText variant="caption" style={{ color }}>
            {text}
          </AppText>
        )}
        {action && (
          <View style={styles.actions}>
            {[action].flat().map((link) => (
              <Touchable key={link.label} onPress={link.onPress} style={styles.action}>
                <AppText variant="label" style={[styles.link, { color }]}>
                  {link.label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </Stack>
      {onPress && <Icon name="chevron-forward" color={color} />}
    </>
  );
  return onPress ? (
    <Touchable {...shared} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...shared} role={tone === 'danger' ? 'alert' : 'status'}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md + space.xxs,
    borderRadius: radius.field,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  action: { minHeight: size.touch, minWidth: size.touch, flexShrink: 1, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
