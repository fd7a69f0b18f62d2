import { useMe } from '../../store/records';
import { RunProgress } from './RunProgress';
import { useRuns } from './useRuns';

/** Follows the import that this member has just started. */
export function LiveProgress({ total }: { total: number }) {
  const me = useMe();
  const run = useRuns(true).data?.items.find(({ status, uid }) => status === 'running' && uid === me.id);
  return <RunProgress created={run?.created ?? 0} total={run?.total || total} />;
}
