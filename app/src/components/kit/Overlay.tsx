import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

/** Outlasts the fade. A modal that is unmounted gets no `onDismiss` to wait for. */
const CLOSING_MS = 500;
const takesTurns = Platform.OS === 'ios';
let closedAt = -Infinity;

/** Calls `open` as soon as no modal is closing, unless the returned function is called first. */
function afterClosing(open: () => void): (() => void) | undefined {
  const wait = closedAt + CLOSING_MS - performance.now();
  if (wait <= 0) return void open();
  const timer = setTimeout(open, wait);
  return () => clearTimeout(timer);
}

/** iOS refuses to present a modal while another is on its way out, and React Native does not try again. */
function useTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(!takesTurns);
  // A layout effect runs after the clean-up of a modal that leaves in the same render.
  useLayoutEffect(
    () => (hasTurn ? () => void (closedAt = performance.now()) : afterClosing(() => setHasTurn(true))),
    [hasTurn],
  );
  return hasTurn;
}

/** True in a screen that a browser hides. Its Back button works under a modal, which must go with the screen. */
export const OverlaysHidden = createContext(false);

type Props = { label: string; transparent?: boolean; onClose: () => void; children: ReactNode };

/** Covers the screen for as long as it is rendered. The app's only `Modal`. */
export function Overlay({ label, transparent, onClose, children }: Props) {
  const hasTurn = useTurn();
  if (use(OverlaysHidden)) return null;
  return (
    <Modal
      visible={hasTurn}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      // Without these, a modal turns an iPhone's screen upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
