// The package ships TypeScript sources that fail a strict check, so tsconfig points here instead.
import type { ReactNode } from 'react';

export const Toast: {
  show(options: { type: string; text1: string; visibilityTime: number }): void;
};

export default function ToastManager<Kind extends string>(props: {
  config: Record<Kind, (toast: { text1: string; type: Kind }) => ReactNode>;
  useModal: boolean;
  showProgressBar: boolean;
  position: 'top' | 'bottom';
  topOffset: number;
}): ReactNode;
