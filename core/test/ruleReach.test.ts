import { expect, test } from 'vitest';
import { incidentsSeenBy } from '../src/integrations/automation';

test.each([
  ['coordinator', [], undefined, 'all'],
  ['admin', [], 'north', 'all'],
  ['reporter', [], undefined, 'none'],
  ['reporter', ['north'], 'north', 'none'],
  ['reporter', ['north'], undefined, 'none'],
  ['supervisor', ['north'], 'north', 'all'],
  ['supervisor', ['north'], 'south', 'none'],
  ['supervisor', ['north'], undefined, 'sites'],
  ['supervisor', [], undefined, 'none'],
] as const)(
  'a %s with sites %j, notified by a rule for site %s, is reached: %s',
  (role, siteIds, siteId, reach) => {
    expect(incidentsSeenBy({ siteId }, { uid: 'bram', role, siteIds })).toBe(reach);
  },
);
