import { ObservationList } from '../components/Observations/ObservationList';
import { WithSelection } from '../components/shared/WithSelection';
import type { ScreenProps } from '../navigation/params';

export function Observations(props: ScreenProps<'Observations'>) {
  return (
    <WithSelection drill={props.route.params?.drill}>
      {(selection) => <ObservationList {...props} selection={selection} />}
    </WithSelection>
  );
}
