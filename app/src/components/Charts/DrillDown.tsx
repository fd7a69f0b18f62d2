import type { ReactNode } from 'react';
import type { Selection } from '../shared/selection';
import { useDrillDown } from './useDrillDown';

type Props = { drill: string; children: (selection?: Selection) => ReactNode };

export function DrillDown({ drill, children }: Props) {
  return children(useDrillDown(drill));
}
