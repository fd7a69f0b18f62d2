import { use, useCallback } from 'react';
import { View, type ViewProps } from 'react-native';
import { GuideContext } from './guide';

/** A place that "next open question" or the outline can go to. A `passive` one holds others, and leaves the focus to them. */
export function Anchor({ id, passive, ...rest }: ViewProps & { id: string; passive?: boolean }) {
  const guide = use(GuideContext);
  const anchor = useCallback((view: View | null) => guide?.anchor(id, view), [guide, id]);
  return (
    <View {...rest} ref={anchor} collapsable={false} onFocus={passive ? undefined : () => guide?.visit(id)} />
  );
}
