import { IncidentList } from '../components/Incidents/IncidentList';
import type { ScreenProps } from '../navigation/params';

export function Incidents(props: ScreenProps<'Incidents'>) {
  return <IncidentList {...props} />;
}
