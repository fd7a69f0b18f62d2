import { allowIf, type Actor } from '@incident/core/rules/permissions';
import { chunks } from '../../foundation/db/chunks';
import type { Services } from '../../foundation/services';
import { giveWay } from '../../foundation/giveWay';
import { eraseFindings } from './erase';
import { holdsIdentity } from './fields';

/** Reports wait for the lock no longer than this many take. */
const RECORDS_PER_COMMIT = 50;

const isIdentity = (key: string) => {
  const [entity = '', , field = ''] = key.split('/');
  return holdsIdentity(entity, field);
};

/** Who the person is goes last, so that an erasure that was cut off can find them again and go on. */
export async function eraseInSlices({ writer }: Services, actor: Actor, keys: string[], terms: string[]) {
  // Refused before anything else has gone.
  allowIf(!keys.includes(`member/${actor.uid}/name`));
  const byRecord = new Map<string | undefined, string[]>();
  for (const key of keys) {
    const [, id] = key.split('/');
    if (!byRecord.get(id)?.push(key)) byRecord.set(id, [key]);
  }
  const records = [...byRecord.values()].sort(
    (a, b) => Number(a.some(isIdentity)) - Number(b.some(isIdentity)),
  );
  for (const slice of chunks(records, RECORDS_PER_COMMIT)) {
    await writer.transact(actor.orgId, (write) => eraseFindings(write, actor, slice.flat(), terms));
    await giveWay();
  }
}
