import { readFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import type { Position } from '@incident/core/geo/distance';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { packagePath } from '../../foundation/packagePath';

export const GAZETTEER_FILE = packagePath('dist/gazetteer.bin');

/** Further than this from any town, "near" would mislead: the position alone says more. */
const MAX_DISTANCE_KM = 50;

/** Three flat buffers, so that loading makes no object per place. Name `i` ends at `ends[i]`. */
type Packed = { index: ArrayBuffer; names: Buffer; ends: Uint32Array };

export function packGazetteer(places: readonly (Position & { name: string })[]): Buffer {
  const index = new KDBush(places.length, 64, Float32Array);
  for (const { lat, lng } of places) index.add(lng, lat);
  index.finish();
  let end = 0;
  const ends = Uint32Array.from(places, ({ name }) => (end += Buffer.byteLength(name)));
  return serialize({ index: index.data, names: Buffer.from(places.map(({ name }) => name).join('')), ends });
}

export type Gazetteer = (position: Position) => Promise<string | undefined>;

/** Names the nearest town. The file is read on first use: a server with a geocoder may never need it. */
export function openGazetteer(file: string): Gazetteer {
  let loading: ReturnType<typeof load> | undefined;
  return async ({ lat, lng }) => {
    loading ??= load(file).catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    const { index, names, ends } = await loading;
    const [nearest] = around(index, lng, lat, 1, MAX_DISTANCE_KM);
    return nearest === undefined ? undefined : names.toString('utf8', ends[nearest - 1] ?? 0, ends[nearest]);
  };
}

async function load(file: string) {
  const packed: Packed = deserialize(await readFile(file));
  return { ...packed, index: KDBush.from(packed.index) };
}
