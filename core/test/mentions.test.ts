import { expect, test } from 'vitest';
import { Mentions } from '../src/privacy/mentions';
import { addressesIn } from '../src/sharing/links';
import { withoutNames } from '../src/text/withoutNames';

const terms = ['René van der Wal', 'r.wal@example.test', '06-12345678'];

test.each([
  ['RENE VAN DER WAL fell', '[…] fell', '[…] fell'],
  ['Rene\u0301 van der Wal’s boot', '[…]’s boot', '[…]’s boot'],
  ['rene_van_der_wal.pdf', '[…].pdf', '[…].pdf'],
  ['Ask René, not van Dam', 'Ask René, not van Dam', 'Ask […], not van Dam'],
  ['Irene hit the wall', 'Irene hit the wall', 'Irene hit the wall'],
  ['Mail r.wal@example.test or call 0612345678', 'Mail […] or call […]', 'Mail […] or call […]'],
])('the mentions in "%s"', (text, whole, inPart) => {
  expect(new Mentions(terms).masked(text)).toBe(whole);
  expect(new Mentions(terms, { inPart: true }).masked(text)).toBe(inPart);
});

test('an erasure and a report take the same words for parts of a name', () => {
  const [name, text] = ['Mevr. Li de Wit', 'Mevr. Li hit De Ruyter, said Wit'];
  const expected = 'Mevr. […] hit De Ruyter, said […]';
  expect(new Mentions([name], { inPart: true }).masked(text)).toBe(expected);
  expect(withoutNames([name], '[…]')(text)).toBe(expected);
});

test.each([
  ['Client <client@example.test>', ['client@example.test']],
  ['Vries, Piet <p@example.test>; "Bos; Ada" <a@example.test>', ['p@example.test', 'a@example.test']],
  [
    'one@example.test, Two <two@example.test> three@example.test',
    ['one@example.test', 'two@example.test', 'three@example.test'],
  ],
  ['one@example.test typo', ['one@example.test', 'typo']],
])('the addresses in %s', (list, addresses) => expect(addressesIn(list)).toEqual(addresses));
