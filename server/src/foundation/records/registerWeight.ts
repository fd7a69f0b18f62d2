import type { Db } from '../db/tables';
import type { Weight } from '../heavyWork';

/** About a second's work. */
const SMALL_REGISTER = 5000;

/** The lane for work that reads all of an organisation's incidents. A small organisation waits for no large one. */
export async function weightOfRegister(db: Db, orgId: string): Promise<Weight> {
  const { last_number: count } = await db
    .selectFrom('organisations')
    .select('last_number')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return count > SMALL_REGISTER ? 'large' : 'medium';
}
