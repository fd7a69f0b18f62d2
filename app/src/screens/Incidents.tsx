import { IncidentList, type IncidentsProps } from '../components/Incidents/IncidentList';
import { WithSelection } from '../components/shared/WithSelection';

export function Incidents(props: IncidentsProps) {
  return (
    <WithSelection drill={props.route.params?.drill}>
      {(selection) => <IncidentList {...props} selection={selection} />}
    </WithSelection>
  );
}
