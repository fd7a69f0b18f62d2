import { EmergencyCalls } from '../components/Emergency/EmergencyCalls';
import { useKept } from './kept';

/** The site's emergency contacts as the poster last gave them, so that they are there without data. */
export function PosterCalls({ token }: { token: string | undefined }) {
  const place = useKept((kept) => kept[`place/${token}`]);
  return <EmergencyCalls contacts={typeof place === 'object' ? place.contacts : []} />;
}
