import { use, useCallback } from 'react';
import { View, type ViewProps } from 'react-native';
import { GuideContext } from './guide';

/** A place that "next open question" can go to. */
export function Anchor({ id, ...rest }: ViewProps & { id: string }) {
  const guide = use(GuideContext);
  const anchor = useCallback((view: View | null) => guide?.anchor(id, view), [guide, id]);
  return <View {...rest} ref={anchor} collapsable={false} onFocus={() => guide?.visit(id)} />;
}
