import { existsSync, readFileSync } from 'node:fs';
import { test } from 'vitest';
import { packagePath } from '../../src/foundation/packagePath';

/** Small registers that are kept outside the repository. */
export const samplePath = (name: string) => packagePath(`../shared/data/registers/small/${name}`);
export const sample = (name: string) => readFileSync(samplePath(name));
export const hasSamples = existsSync(samplePath(''));
export const testWithSamples = (name: string, run: () => Promise<void>) =>
  test.skipIf(!hasSamples)(`${name} (skipped where the sample registers are absent)`, run);
