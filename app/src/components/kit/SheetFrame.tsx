import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWideWindow } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { colors, radius, shadow, size, space } from '../../theme';
import { AppText } from './AppText';
import { countsAsTap } from './doubleTap';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { FaultContext, useFaultScroll } from './useFaultScroll';

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** For what is shown only once: a tap beside the sheet leaves it open. */
  sticky?: boolean;
  /** Buttons that stay in view below the scrolling content. */
  footer?: ReactNode;
  /** How often saving was tried. Each try brings a field with an error back into view. */
  tries?: number;
  children?: ReactNode;
};

/** `above` is for a modal that opens over this one. Screens use `Sheet`. */
export function SheetFrame({
  title,
  onClose,
  sticky,
  footer,
  tries,
  children,
  above,
}: SheetProps & { above?: ReactNode }) {
  const t = useText('common');
  const wide = useWideWindow();
  const insets = useSafeAreaInsets();
  const { faults, scrolling, content } = useFaultScroll(tries);
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, wide && styles.wideStage, { marginTop: insets.top + space.xl }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => !sticky && countsAsTap(event) && onClose()}
          />
          <View style={[styles.sheet, wide && styles.dialog, { paddingBottom: insets.bottom + space.lg }]}>
            <Row style={styles.header}>
              <AppText variant="heading" role="heading" aria-level={2} grow>
                {title}
              </AppText>
              <RoundButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
            </Row>
            <ScrollView {...scrolling} keyboardShouldPersistTaps="handled">
              <View ref={content} collapsable={false} style={styles.content}>
                <FaultContext value={faults}>{children}</FaultContext>
              </View>
            </ScrollView>
            {footer && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', marginBottom: space.xl },
  sheet: {
    ...shadow.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.narrow,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { maxWidth: size.dialog, borderRadius: radius.sheet },
  header: { paddingTop: space.md, paddingLeft: space.lg + space.xs, paddingRight: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.lg + space.xs, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.lg + space.xs, paddingTop: space.lg },
});
