import { ActionList, type ActionsProps } from '../components/Actions/ActionList';
import { WithSelection } from '../components/shared/WithSelection';

export function Actions(props: ActionsProps) {
  return (
    <WithSelection drill={props.route.params?.drill}>
      {(selection) => <ActionList {...props} selection={selection} />}
    </WithSelection>
  );
}
