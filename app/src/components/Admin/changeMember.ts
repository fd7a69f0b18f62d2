import { Refusal } from '@incident/core/problems';
import type { Edit } from '@incident/core/sync/protocol';
import { check, save } from '../../store/records';

/** Revokes only for a change that will be accepted, and before it: an admin who steps down can no longer do so. */
export async function changeMember(
  uid: string,
  change: Pick<Edit, 'fields' | 'add' | 'remove'>,
  revokeFirst?: () => Promise<unknown>,
): Promise<void> {
  const edit: Edit = { entity: 'member', recordId: uid, ...change };
  const problem = check(edit);
  if (problem) throw new Refusal(problem);
  await revokeFirst?.();
  await save(edit);
}
