import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../theme';
import { Overlay } from '../../kit/Overlay';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** The black page on which one photo fills the screen. */
export function Darkroom({ label, onClose, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearOfEdges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.page, clearOfEdges]}>{children}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.viewer } });
