import { v5 } from 'uuid';

const namespace = '6f1d1c0e-3b7a-4c52-9a55-0d6a3f5be2c4';

/** The same parts give the same id on every device, so doing a thing twice stores it once. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), namespace);
}

/** Any other id is random or follows the clock: its UUID has another version. */
export const isDerivedId = (id: string) => id[14] === '5';
