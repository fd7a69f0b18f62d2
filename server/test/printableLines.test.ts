import { expect, test } from 'vitest';
import { printableLines } from '../src/foundation/documents/layout';

test("a document breaks the line at Word's vertical tab and form feed, which 0.1.0 stored as they came", () => {
  expect(printableLines('Ladder\vslipped\faway\u0007')).toEqual(['Ladder', 'slipped', 'away']);
});
