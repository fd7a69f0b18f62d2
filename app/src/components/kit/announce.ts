import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader does not read out `role="alert"` or `role="status"`, so it must be told. */
export function announce(text: string): void {
  // Queued, or VoiceOver drops it for the button that was just tapped.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces each new text on the screen in front. With `changesOnly`, not the text that it starts with. */
export function useAnnouncement(text: string | undefined, { changesOnly = false } = {}): void {
  const screen = use(NavigationContext);
  const known = useRef(changesOnly ? text : undefined);
  useEffect(() => {
    if (text && text !== known.current && (screen?.isFocused() ?? true)) announce(text);
    known.current = text;
  }, [text, screen]);
}
