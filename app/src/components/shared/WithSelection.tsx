import { lazy, type ReactNode } from 'react';
import type { Selection } from './selection';

const DrillDown = lazy(async () => ({ default: (await import('../Charts/DrillDown')).DrillDown }));

type Props = { drill: string | undefined; children: (selection?: Selection) => ReactNode };

/** Gives a list the records behind a number on Charts. Without a `drill`, none of that code is loaded. */
export function WithSelection({ drill, children }: Props) {
  return drill ? <DrillDown drill={drill}>{children}</DrillDown> : children();
}
