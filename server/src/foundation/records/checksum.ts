import { crc32 } from 'node:zlib';

interface Stored {
  data: string | null;
  checksum: number | null;
}

/** Of a record's stored JSON, as a signed number: PostgreSQL's `integer` holds no more. */
export const checksumOf = (data: string | Buffer): number => crc32(data) | 0;

export const describeDamaged = ({ entity, id, org_id }: Record<'entity' | 'id' | 'org_id', string>) =>
  `The ${entity} ${id} of organisation ${org_id} is damaged`;

export const isDamaged = ({ data, checksum }: Stored) => data !== null && checksumOf(data) !== checksum;

/** Undefined for a deleted record, and for a damaged one: that must not pass for what people wrote. */
export const recordIn = <R>(row: Stored): R | undefined =>
  row.data === null || isDamaged(row) ? undefined : (JSON.parse(row.data) as R);
