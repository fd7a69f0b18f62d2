// The phones' library would bring Animated, and with it every kind of list: 30 kB in the first load.
import { View } from 'react-native';
import { create } from 'zustand';
import type { ToastContent, ToasterProps } from './toaster';

const useShown = create<{ content?: ToastContent }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(content: ToastContent, visibilityTime: number): void {
  useShown.setState({ content });
  clearTimeout(timer);
  timer = setTimeout(() => useShown.setState({ content: undefined }), visibilityTime);
}

export function Toaster({ Body, top }: ToasterProps) {
  const { content } = useShown();
  return <View style={{ top, alignItems: 'center' }}>{content && <Body {...content} />}</View>;
}
