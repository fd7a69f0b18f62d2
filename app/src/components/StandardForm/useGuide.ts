import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { reveal } from '../../device/reveal';
import { useKeptStore } from '../../store/kept';
import type { Guide } from './guide';
import type { Part } from './parts';
import { useTypedAnswers } from './useTypedAnswers';

/** How many questions a wide window starts with. A phone starts with one section. */
const FIRST_VIEW = 50;

function firstView(open: readonly Part[], wide: boolean): Part[] {
  let room = wide ? FIRST_VIEW : 0;
  return open.filter((part, index) => (room -= part.keys.length) >= 0 || index === 0);
}

/** Which sections are unfolded, and the way to the next open question. */
export function useGuide(parts: readonly Part[], wide: boolean) {
  const typed = useTypedAnswers(parts);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const anchors = useRef(new Map<string, View>());
  const cursor = useRef<string>(undefined);
  const [failed, setFailed] = useState<readonly string[]>([]);
  const unsaved = [...new Set([...failed, ...typed.map(({ id }) => id)])];
  const [advances, setAdvances] = useState(0);
  const [target, setTarget] = useState<{ id: string; toTop?: boolean }>();
  // Decided once per section, so that a section never folds under the user's hands when it becomes complete.
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});

  const fold = (id: string, isUnfolded: boolean) =>
    setUnfolded((before) => ({ ...before, [id]: isUnfolded }));

  const undecided = parts.filter(({ id }) => !(id in unfolded));
  if (undecided.length) {
    const isFirstView = undecided.length === parts.length;
    const open = undecided.filter((part) => part.open.length > 0);
    const shown = isFirstView ? firstView(open, wide) : open;
    setUnfolded({
      ...unfolded,
      ...Object.fromEntries(undecided.map((part) => [part.id, shown.includes(part)])),
    });
  }

  // Text that an earlier visit left unsaved is shown, also in a section that is complete.
  const unfoldTyped = useEffectEvent(() => typed.forEach(({ partId }) => fold(partId, true)));
  const loaded = useKeptStore((state) => state.loaded);
  useEffect(() => {
    if (loaded) unfoldTyped();
  }, [loaded]);

  useEffect(() => {
    if (!target) return;
    // The section that was just unfolded has its place one frame later.
    const frame = requestAnimationFrame(() => {
      const view = anchors.current.get(target.id);
      if (view) reveal(view, scroller.current, content.current, target.toTop);
    });
    return () => cancelAnimationFrame(frame);
  }, [target]);

  const guide = useMemo(
    (): Guide => ({
      anchor: (id, view) => void (view ? anchors.current.set(id, view) : anchors.current.delete(id)),
      visit: (id) => void (cursor.current = id),
      advance: () => setAdvances((count) => count + 1),
      markUnsaved: (id, isUnsaved) =>
        setFailed((ids) => {
          if (ids.includes(id) === isUnsaved) return ids;
          return isUnsaved ? [...ids, id] : ids.filter((other) => other !== id);
        }),
    }),
    [],
  );

  /** Goes on from where the user is, or from the end of the section `after`, and round again from the top. */
  function goToNextOpen(after?: Part): void {
    const stops = parts.flatMap((part) =>
      part.keys.map((key) => ({ part, id: `${part.id}/${key}`, isOpen: part.open.includes(key) })),
    );
    const from = after ? `${after.id}/${after.keys.at(-1)}` : cursor.current;
    const start = stops.findIndex(({ id }) => id === from) + 1;
    const next = [...stops.slice(start), ...stops.slice(0, start)].find(
      ({ id, isOpen }) => isOpen || unsaved.includes(id),
    );
    if (!next) return;
    cursor.current = next.id;
    fold(next.part.id, true);
    setTarget({ id: next.id });
  }

  function jumpTo(part: Part): void {
    const before = parts[parts.indexOf(part) - 1];
    cursor.current = before && `${before.id}/${before.keys.at(-1)}`;
    fold(part.id, true);
    setTarget({ id: part.id, toTop: true });
  }

  // After the next render, in which the answer just given may have opened a question.
  const onAdvance = useEffectEvent(() => requestAnimationFrame(() => goToNextOpen()));
  useEffect(() => {
    if (advances) onAdvance();
  }, [advances]);

  return { guide, scroller, content, unfolded, fold, unsavedCount: unsaved.length, goToNextOpen, jumpTo };
}
