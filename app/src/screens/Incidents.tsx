import { IncidentList } from '../components/Incidents/IncidentList';
import { WithSelection } from '../components/shared/WithSelection';
import type { ScreenProps } from '../navigation/params';

export function Incidents(props: ScreenProps<'Incidents'>) {
  return (
    <WithSelection drill={props.route.params?.drill}>
      {(selection) => <IncidentList {...props} selection={selection} />}
    </WithSelection>
  );
}
