import { useMemo, type ComponentType } from 'react';
import ToastManager, { Toast } from 'toastify-react-native';

export type ToastKind = 'success' | 'info' | 'error';
export type ToastContent = { text1: string; type: ToastKind };
export type ToasterProps = { Body: ComponentType<ToastContent>; top: number };

export const showToast = (content: ToastContent, visibilityTime: number) =>
  Toast.show({ ...content, visibilityTime });

export function Toaster({ Body, top }: ToasterProps) {
  const config = useMemo(() => {
    const draw = (content: ToastContent) => <Body {...content} />;
    return { success: draw, info: draw, error: draw };
  }, [Body]);
  return (
    <ToastManager config={config} useModal={false} showProgressBar={false} position="top" topOffset={top} />
  );
}
