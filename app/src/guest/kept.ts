import { blankDraft, type Draft } from '@incident/core/posters/draft';
import type { KeptReport } from '@incident/core/posters/outbox';
import type { PosterPlace } from '@incident/core/posters/protocol';
import type { LanguageCode } from '@incident/core/text/languages';
import { create } from 'zustand';

/** Each entry is stored under a key of its own, so that two tabs never overwrite each other's reports. */
interface Kept {
  language?: LanguageCode;
  draft?: Draft;
  [place: `place/${string}`]: PosterPlace | 'withdrawn' | undefined;
  [report: `report/${string}`]: KeptReport | undefined;
  [typedAnswer: `answer/${string}`]: string | undefined;
}

const PREFIX = 'guest/';

function stored(): Kept {
  try {
    const own = Object.entries(localStorage).filter(([key]) => key.startsWith(PREFIX));
    return Object.fromEntries(own.map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json)]));
  } catch {
    return {};
  }
}

/** All that the page knows, written to the phone at once. Photos are in `store/media.guest.ts`. */
export const useKept = create<Kept>(stored);
/** True while the browser refuses to store something, which then lasts only as long as the page. */
export const useUnkept = create<string[]>(() => []);

export function keep<Key extends keyof Kept>(key: Key, value: Kept[Key]): boolean {
  useKept.setState({ [key]: value } as Kept);
  const others = useUnkept.getState().filter((other) => other !== key);
  try {
    if (value === undefined) localStorage.removeItem(PREFIX + key);
    else localStorage.setItem(PREFIX + key, JSON.stringify(value));
    useUnkept.setState(others, true);
    return true;
  } catch {
    useUnkept.setState([...others, key], true);
    return false;
  }
}

window.addEventListener('storage', ({ key, newValue }) => {
  if (key?.startsWith(PREFIX))
    useKept.setState({ [key.slice(PREFIX.length)]: newValue ? JSON.parse(newValue) : undefined });
});

export const draftIn = (kept: Kept): Draft => kept.draft ?? blankDraft;

const writtenAt = ({ written }: KeptReport) => (written ? Date.parse(written.at) : 0);

export const reportsIn = (kept: Kept): KeptReport[] =>
  Object.entries(kept)
    .flatMap(([key, report]) => (key.startsWith('report/') && report ? (report as KeptReport) : []))
    .sort((a, b) => writtenAt(b) - writtenAt(a));
