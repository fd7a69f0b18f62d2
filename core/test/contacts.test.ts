import { expect, test } from 'vitest';
import { contactsFor, dialLink, phoneNumber } from '../src/records/contact';

test.each([
  ['06 12 34 56 78', 'tel:0612345678'],
  ['(010) 123-4567', 'tel:0101234567'],
  ['+31 (0)6 12345678', 'tel:+31612345678'],
  ['0470/12.34.56', 'tel:0470123456'],
  ['55', 'tel:55'],
])('%s is kept as typed and dials %s', (typed, link) => {
  expect(phoneNumber.parse(` ${typed} `)).toBe(typed);
  expect(dialLink(typed)).toBe(link);
});

test.each(['', 'ask Anna', '06 1234 ext 5', '*21*0612345678#', '06+12', '1'])(
  '"%s" is no number',
  (typed) => {
    expect(phoneNumber.safeParse(typed).success).toBe(false);
  },
);

test("a report shows its site's contacts, the first aider first, and then the organisation's", () => {
  const contacts = [
    { id: 'manager', role: 'safety_manager', phone: '11' },
    { id: 'gate', role: 'gate', phone: '12', siteId: 'quay' },
    { id: 'elsewhere', role: 'first_aider', phone: '13', siteId: 'yard' },
    { id: 'aider', role: 'first_aider', phone: '14', siteId: 'quay' },
  ];
  expect(contactsFor(contacts, 'quay').map(({ id }) => id)).toEqual(['aider', 'gate', 'manager']);
  expect(contactsFor(contacts, undefined)).toEqual([{ id: 'manager', role: 'safety_manager', phone: '11' }]);
});
