import { ActionList } from '../components/Actions/ActionList';
import type { ScreenProps } from '../navigation/params';

export function Actions(props: ScreenProps<'Actions'>) {
  return <ActionList {...props} />;
}
