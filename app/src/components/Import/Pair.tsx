import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../../theme';
import { AppText } from '../kit/AppText';
import { Row } from '../kit/Row';

type Props = { name: string; detail?: string; children: ReactNode };

/** Something from the file beside the choice of what it becomes; above it where the window is narrow. */
export function Pair({ name, detail, children }: Props) {
  return (
    <Row wrap gap="xs">
      <View style={styles.half}>
        <AppText variant="label">{name}</AppText>
        {!!detail && (
          <AppText variant="caption" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.half}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar } });
