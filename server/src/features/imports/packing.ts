import { deflateRawSync, inflateRawSync } from 'node:zlib';

/** A JSON array as a few bytes: it crosses threads without a pause, and 200,000 rows wait in little memory. */
export const pack = (json: string): Uint8Array => new Uint8Array(deflateRawSync(json, { level: 1 }));

export const unpack = <Item>(bytes: Uint8Array): Item[] => JSON.parse(inflateRawSync(bytes).toString());
