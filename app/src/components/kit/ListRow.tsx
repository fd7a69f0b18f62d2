import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, touchRow } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. Keep buttons out of it when the row itself is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({ title, subtitle, icon, trailing, onPress, testID }: Props) {
  const style = [styles.row, !!subtitle && styles.twoLines];
  const content = (
    <>
      {icon && <Icon name={icon} size="lg" />}
      <Stack gap="xxs" grow>
        <AppText variant="strong">{title}</AppText>
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" color={colors.muted} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...touchRow, paddingVertical: space.xs },
  twoLines: { paddingVertical: space.sm },
});
