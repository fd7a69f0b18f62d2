import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { Stack } from './Stack';

type Props = {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
};

export function EmptyState({ icon, title, text, action }: Props) {
  return (
    <Stack align="center" gap="sm" style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size="xl" />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {!!text && <AppText align="center">{text}</AppText>}
      {action && <PillButton {...action} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  disc: {
    width: size.thumbnail,
    height: size.thumbnail,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  action: { marginTop: space.sm },
});
