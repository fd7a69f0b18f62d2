import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../theme';

type Props = ViewProps & {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
};

export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: 'row', gap: space[gap], alignItems: align, justifyContent: justify },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
