import type { ScrollView, View } from 'react-native';

/** Scrolls a part of a page into view and gives its first control the keyboard. */
export function reveal(target: View, _scroller: ScrollView | null, _content: View | null): void {
  const element = target as unknown as HTMLElement;
  element.querySelector<HTMLElement>('input, textarea, [tabindex="0"]')?.focus({ preventScroll: true });
  element.scrollIntoView({ block: 'center' });
}
