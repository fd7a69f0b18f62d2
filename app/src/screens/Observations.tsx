import { ObservationList } from '../components/Observations/ObservationList';
import type { ScreenProps } from '../navigation/params';

export function Observations(props: ScreenProps<'Observations'>) {
  return <ObservationList {...props} />;
}
