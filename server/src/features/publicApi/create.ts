import { randomUUID } from 'node:crypto';
import { Refusal } from '@incident/core/problems';
import { kindOf } from '@incident/core/kinds/kinds';
import type { RecordOf } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import { derivedId } from '@incident/core/records/ids';
import { hashToken } from '../../foundation/auth/secrets';
import { findRecord } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { keyIdOf } from './keys';
import type { Listed } from './page';

/** The write path takes each answer as a field of its own, and multiple picks as additions. */
function editOf(entity: Listed, body: Record<string, unknown>) {
  const entries = Object.entries(body).flatMap(([field, value]): [string, unknown][] =>
    kindOf(entity).maps?.includes(field)
      ? Object.entries(value as object).map(([key, answer]) => [`${field}.${key}`, answer])
      : [[field, value]],
  );
  return {
    fields: Object.fromEntries(entries.filter(([, value]) => !Array.isArray(value))),
    add: Object.fromEntries(entries.filter((entry): entry is [string, string[]] => Array.isArray(entry[1]))),
  };
}

/** With an idempotency key, a repeat gives the record that the first call made. A refused call uses up no key. */
export function createRecord<E extends Listed>(
  { writer }: Services,
  actor: Actor,
  entity: E,
  body: Record<string, unknown>,
  idempotencyKey: string | undefined,
): Promise<RecordOf[E]> {
  const edit = { entity, ...editOf(entity, body) };
  if (!idempotencyKey) return writer.save(actor, { ...edit, recordId: randomUUID() });

  const id = derivedId(keyIdOf(actor), entity, idempotencyKey);
  const bodyHash = hashToken(JSON.stringify(Object.entries({ ...edit.fields, ...edit.add }).sort()));
  return writer.transact(actor.orgId, async (write) => {
    const { db, orgId } = write;
    const first = await db
      .selectFrom('api_requests')
      .select('body_hash')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!first) {
      await db.insertInto('api_requests').values({ id, org_id: orgId, body_hash: bodyHash }).execute();
      return write.save(actor, { ...edit, recordId: id });
    }
    if (first.body_hash !== bodyHash) throw new Refusal('idempotency_key_reused');
    const record = await findRecord(db, orgId, entity, id);
    if (!record) throw new Refusal('deleted');
    return record;
  });
}
