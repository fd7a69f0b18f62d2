import { ActionList } from '../components/Actions/ActionList';
import { WithSelection } from '../components/shared/WithSelection';
import type { ScreenProps } from '../navigation/params';

export function Actions(props: ScreenProps<'Actions'>) {
  return (
    <WithSelection drill={props.route.params?.drill}>
      {(selection) => <ActionList {...props} selection={selection} />}
    </WithSelection>
  );
}
