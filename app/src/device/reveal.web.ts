import type { ScrollView, View } from 'react-native';

/** Scrolls a part of a page into view and gives its first control the keyboard. */
export function reveal(
  target: View,
  _scroller: ScrollView | null,
  _content: View | null,
  toTop?: boolean,
): void {
  const element = target as unknown as HTMLElement;
  element.querySelector<HTMLElement>('input, textarea, [tabindex="0"]')?.focus({ preventScroll: true });
  const scroll = () => element.scrollIntoView({ block: toTop ? 'start' : 'center' });
  scroll();
  // Sections that were out of view get their real height only now.
  if (toTop) requestAnimationFrame(() => requestAnimationFrame(scroll));
}
