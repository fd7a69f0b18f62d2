import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../theme';

type Props = ViewProps & { gap?: Space; align?: ViewStyle['alignItems']; grow?: boolean };

export function Stack({ gap = 'md', align, grow, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap: space[gap], alignItems: align }, grow && { flex: 1 }, style]} />;
}
