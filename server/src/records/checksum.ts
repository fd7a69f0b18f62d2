import { crc32 } from 'node:zlib';

/** Of a record's stored JSON, as a signed number: PostgreSQL's `integer` holds no more. */
export const checksumOf = (data: string | Buffer): number => crc32(data) | 0;
