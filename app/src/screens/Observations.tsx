import { ObservationList, type ObservationsProps } from '../components/Observations/ObservationList';
import { WithSelection } from '../components/shared/WithSelection';

export function Observations(props: ObservationsProps) {
  return (
    <WithSelection drill={props.route.params?.drill}>
      {(selection) => <ObservationList {...props} selection={selection} />}
    </WithSelection>
  );
}
