import { describe, expect, test } from 'vitest';
import { blankDraft, problemsInDraft, reportOfDraft } from '../src/posters/draft';
import { isAllSent, newReport, Outbox, wasRefused } from '../src/posters/outbox';
import { Refusal } from '../src/problems';
import { DAY, MINUTE } from '../src/time/calendar';

const AT = '2027-03-01T09:00:00.000Z';
const NOW = Date.parse(AT);
const draft = { ...blankDraft, category: 'safety', title: 'Loose plank', photoPaths: ['media/a', 'media/b'] };
const STATE = { number: 7, status: 'reported', messages: [] };

/** `replies` go by the last word of the address. A string is a refusal's code. */
function phone(replies) {
  const written = { id: 'id', at: AT, draft };
  const it = {
    report: newReport('secret', { token: 'T', title: draft.title, written }),
    calls: [],
    dropped: [],
    now: NOW,
  };
  it.replies = { reports: { number: 7 }, status: STATE, photos: { sha256: 'x' }, ...replies };
  async function call(path, which) {
    const name = path.split('/').at(-1);
    it.calls.push(name);
    const reply = it.replies[which] ?? it.replies[name];
    if (typeof reply === 'string') throw new Refusal(reply);
    return reply;
  }
  const outbox = new Outbox({
    call: (path) => call(path),
    upload: (path, _receipt, photo) => call(path, photo),
    read: () => it.report,
    change: (_receipt, step) => void (it.report = { ...it.report, ...step(it.report) }),
    dropPhoto: (path) => it.dropped.push(path),
    now: () => it.now,
  });
  return Object.assign(it, { deliver: () => outbox.deliver('secret') });
}

describe("a guest's outbox", () => {
  test('sends the text before the photos, and each once, also when asked twice', async () => {
    const guest = phone();
    await Promise.all([guest.deliver(), guest.deliver()]);
    await guest.deliver();
    expect(guest.calls).toEqual(['reports', 'status', 'photos', 'photos', 'status']);
    expect(isAllSent(guest.report)).toBe(true);
  });

  test('sends an answer again that a restore lost, once its question is back', async () => {
    const question = { id: 'q', from: 'team', text: 'Which plank?', createdAt: AT };
    const answered = { ...STATE, messages: [question, { ...question, id: 'a', from: 'guest' }] };
    const guest = phone({ answers: answered });
    guest.report.unsentAnswers = [{ id: 'a', text: 'The third' }];
    const sentSoFar = [];
    for (const status of [
      { ...STATE, messages: [question] },
      answered,
      STATE,
      { ...STATE, messages: [question] },
    ]) {
      guest.replies.status = status;
      await guest.deliver();
      sentSoFar.push(guest.calls.filter((name) => name === 'answers').length);
    }
    expect(sentSoFar).toEqual([1, 1, 1, 2]);
  });

  test("takes a guest Wi-Fi's answer for no answer", async () => {
    const guest = phone({ reports: { ok: true }, status: { ok: true } });
    await guest.deliver();
    expect(guest.report.state).toBeUndefined();
    expect(wasRefused(guest.report)).toBe(false);

    const halfway = phone({ photos: { ok: true } });
    await halfway.deliver();
    expect(halfway.report.unsentPhotos).toEqual(['media/a', 'media/b']);
  });

  test('keeps all of a report that a full poster refuses, and sends it later', async () => {
    const guest = phone({ reports: 'poster_full' });
    await guest.deliver();
    expect(guest.report).toMatchObject({ written: { draft }, problem: { code: 'poster_full' } });
    expect(wasRefused(guest.report)).toBe(true);
    guest.replies.reports = { number: 7 };
    await guest.deliver();
    expect(guest.report).toMatchObject({ state: STATE, problem: undefined });
  });

  test('finds by its receipt a report that arrived just before its poster was withdrawn', async () => {
    const guest = phone({ reports: 'not_found' });
    await guest.deliver();
    expect(guest.report).toMatchObject({ state: STATE, unsentPhotos: [] });
  });

  test('goes on past a refused photo, and waits with one that may still fit', async () => {
    const guest = phone({ 'media/a': 'not_an_image', 'media/b': 'poster_full' });
    await guest.deliver();
    expect(guest.report).toMatchObject({ refusedPhotos: ['media/a'], unsentPhotos: ['media/b'] });
  });

  test('offers a full poster its photo once a quarter of an hour, and goes on asking for news', async () => {
    const guest = phone({ photos: 'poster_full' });
    await guest.deliver();
    guest.calls = [];
    guest.replies.photos = { sha256: 'x' };
    guest.now += 14 * MINUTE;
    await guest.deliver();
    expect(guest.calls).toEqual(['status']);
    expect(guest.report.problem.code).toBe('poster_full');
    guest.now += MINUTE;
    await guest.deliver();
    expect(isAllSent(guest.report)).toBe(true);
  });

  test('sends a photo again that the server has lost, but not one that it refused', async () => {
    const guest = phone({ 'media/a': 'not_an_image' });
    await guest.deliver();
    guest.replies.status = { ...STATE, awaitedPhotos: ['media/a', 'media/b'] };
    guest.calls = [];
    await guest.deliver();
    expect(guest.calls).toEqual(['status', 'photos']);
    expect(guest.report).toMatchObject({ refusedPhotos: ['media/a'], unsentPhotos: [] });
  });

  test('keeps an answer that is refused, and still sends the photos', async () => {
    const guest = phone({ answers: 'no_question' });
    const unsentAnswers = (guest.report.unsentAnswers = [{ id: '1', text: 'Third floor' }]);
    await guest.deliver();
    expect(guest.report).toMatchObject({ unsentAnswers, unsentPhotos: [], problem: { code: 'no_question' } });
  });

  test.each([
    ['was deleted', (guest) => (guest.replies.status = 'deleted')],
    ['is 31 days old', (guest) => (guest.now += 31 * DAY)],
  ])('clears the text and photos of a report that %s', async (_why, happen) => {
    const guest = phone();
    await guest.deliver();
    expect(guest.dropped).toEqual([]);
    happen(guest);
    await guest.deliver();
    expect(guest.report.written).toBeUndefined();
    expect(guest.dropped).toEqual(['media/a', 'media/b']);
  });

  test('never clears a report that nobody has, however old', async () => {
    const guest = phone({ reports: 'unreachable' });
    guest.now += 400 * DAY;
    await guest.deliver();
    expect(guest.report.written.draft).toEqual(draft);
  });
});

describe("a guest's draft", () => {
  const codes = (changes) =>
    Object.entries(problemsInDraft({ ...draft, ...changes }, NOW)).map(
      ([field, { code }]) => `${field} ${code}`,
    );

  test('is checked before it is queued', () => {
    expect(codes({})).toEqual([]);
    expect(codes({ category: undefined, title: ' ' })).toEqual(['category required', 'title required']);
    expect(codes({ phone: '1'.repeat(41) })).toEqual(['phone too_long']);
    expect(codes({ earlier: '2027-03-03T09:00' })).toEqual(['earlier in_future']);
    expect(codes({ earlier: '' })).toEqual(['earlier required']);
    expect(codes({ kind: 'unsafeSituation', category: undefined, earlier: '' })).toEqual([]);
  });

  test('leaves behind blank details, and the answers that an unsafe situation hides', () => {
    const hidden = { kind: 'unsafeSituation', anyoneHurt: 'yes', name: '  ' };
    expect(reportOfDraft({ ...draft, ...hidden }, AT)).toEqual({
      unsafeSituation: true,
      at: AT,
      title: 'Loose plank',
      description: '',
      address: '',
      photoPaths: draft.photoPaths,
    });
  });
});
