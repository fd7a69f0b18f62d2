import type { ReactNode } from 'react';
import { OpenedFromNumber, type Selection } from '../shared/selection';
import { useDrillDown } from './useDrillDown';

type Props = { drill: string; children: (selection?: Selection) => ReactNode };

export function DrillDown({ drill, children }: Props) {
  return <OpenedFromNumber value>{children(useDrillDown(drill))}</OpenedFromNumber>;
}
