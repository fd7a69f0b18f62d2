import { hasWork, type Draft } from '@incident/core/posters/draft';
import { isAllSent, newReport, Outbox, type KeptReport } from '@incident/core/posters/outbox';
import { posterPath, type PosterPlace } from '@incident/core/posters/protocol';
import { Refusal } from '@incident/core/problems';
import { newId } from '../device/ids';
import { dropFile, readFile } from '../store/media.guest';
import { draftIn, keep, reportsIn, useKept } from './kept';
import { callServer } from './server';

const RETRY = 10_000;
/** Of the retries, every so many also ask for news. */
const NEWS_EVERY = 3;

const read = (receipt: string) => useKept.getState()[`report/${receipt}`];

function change(receipt: string, step: (report: KeptReport) => Partial<KeptReport>) {
  const report = read(receipt);
  if (!report) return;
  const changed = { ...report, ...step(report) };
  keep(`report/${receipt}`, changed);
  // The draft that a full storage held on to must not come back, to be sent a second time.
  if (changed.state && !report.state) keep('draft', useKept.getState().draft);
}

export const outbox = new Outbox({
  read,
  change,
  call: callServer,
  now: Date.now,
  dropPhoto: dropFile,
  async upload(path, receipt, photoPath) {
    const photo = await readFile(photoPath);
    if (!photo) throw new Refusal('file_lost');
    const body = new FormData();
    body.set('id', photo.id);
    body.set('file', photo.content, 'photo.jpg');
    return callServer(path, { receipt, body });
  },
});

export const currentDraft = () => draftIn(useKept.getState());

export function changeDraft(step: (draft: Draft) => Partial<Draft>) {
  const draft = currentDraft();
  const begunAt = (hasWork(draft) && draft.begunAt) || new Date().toISOString();
  keep('draft', { ...draft, ...step(draft), begunAt });
}

/** Moves the draft to the outbox, and gives its receipt. */
export function sendDraft(token: string): string {
  const [draft, receipt] = [currentDraft(), newId()];
  const place = useKept.getState()[`place/${token}`];
  const siteId = typeof place === 'object' ? place.siteId : undefined;
  const written = { id: newId(), at: new Date().toISOString(), draft };
  // A full storage holds on to the draft, which is then the only copy that outlasts the page.
  if (keep(`report/${receipt}`, newReport(receipt, { written, title: draft.title, token, siteId })))
    keep('draft', undefined);
  else useKept.setState({ draft: undefined });
  return receipt;
}

export function sendAnswer(receipt: string, text: string) {
  change(receipt, ({ unsentAnswers }) => ({ unsentAnswers: [...unsentAnswers, { id: newId(), text }] }));
  keep(`answer/${receipt}`, undefined);
  void outbox.deliver(receipt);
}

export function openReceipt(receipt: string) {
  if (!read(receipt)) keep(`report/${receipt}`, newReport(receipt));
  void outbox.deliver(receipt);
}

export function forget({ receipt, written }: KeptReport) {
  keep(`report/${receipt}`, undefined);
  keep(`answer/${receipt}`, undefined);
  for (const path of written?.draft.photoPaths ?? []) void dropFile(path);
}

export function backToDraft({ receipt, written }: KeptReport) {
  keep('draft', written?.draft);
  keep(`report/${receipt}`, undefined);
}

/** A poster takes over the reports that were written at an earlier poster of its site. */
export async function openPoster(token: string) {
  try {
    const place = (await callServer(`${posterPath(token)}/place`)) as PosterPlace;
    if (!place.siteId) return;
    keep(`place/${token}`, place);
    for (const report of reportsIn(useKept.getState())) {
      if (report.siteId !== place.siteId && report.token !== token) continue;
      change(report.receipt, () => ({ token, siteId: place.siteId }));
      if (!isAllSent(report)) void outbox.deliver(report.receipt).then(() => outbox.deliver(report.receipt));
    }
  } catch (failure) {
    if (failure instanceof Refusal && failure.problem.code === 'not_found')
      keep(`place/${token}`, 'withdrawn');
  }
}

export function keepDelivering() {
  function deliver(withNews: boolean) {
    for (const report of reportsIn(useKept.getState())) {
      const isSettled = isAllSent(report) || !report.written;
      if (withNews || !isSettled || report.unsentAnswers.length > 0) void outbox.deliver(report.receipt);
    }
  }
  let round = 0;
  setInterval(() => deliver(!document.hidden && ++round % NEWS_EVERY === 0), RETRY);
  window.addEventListener('online', () => deliver(true));
  document.addEventListener('visibilitychange', () => deliver(!document.hidden));
  deliver(true);
}
