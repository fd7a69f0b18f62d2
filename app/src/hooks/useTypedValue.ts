import debounce from 'lodash.debounce';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, Platform, type BlurEvent } from 'react-native';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import {
  isTyping,
  keepTyped,
  readTyped,
  startTyping,
  stopTyping,
  useIsTyping,
  useTyped,
} from '../store/typing';

/** What a text means, or why it is no value. With `choices` it could be several, and the user is asked. */
export type Reading<Value> =
  { value: Value } | { fault: string; choices?: { label: string; value: Value }[] };

interface Options<Value> {
  /** What the text is kept under: see `store/typing`. Give the component a `key` if it can change. */
  name: string;
  /** The value that stands, as it is written in the field. */
  shown: string;
  read: (text: string) => Reading<Value>;
  /** If it throws, the text stays in the field with the reason. */
  onValue: (value: Value) => unknown;
  /** Half a sentence is still true, unlike half a number, so prose is also saved when typing pauses. */
  isProse?: boolean;
}

const PAUSE = 500;
/** A reason takes up room. It waits for the tap that left the field, whose target would move from under it. */
const TAP = 300;

/** A browser also blurs the field when its window is left, to look up the rest of the number. */
const keepsCursor = (event?: BlurEvent) =>
  Platform.OS === 'web' && (event?.target as unknown) === document.activeElement;

/**
 * Turns typing into a value once it ends: when the field is left, on Enter, or when its screen closes. Until
 * then, and for as long as it is no value, the text is only kept on the device, and the earlier value stands.
 */
export function useTypedValue<Value>(options: Options<Value>) {
  const { name, shown, read, isProse } = options;
  const t = useText('typing');
  const describe = useProblemText();
  const text = useTyped(name);
  const typing = useIsTyping(name);
  const [failure, setFailure] = useState<{ cause: unknown }>();
  // Saved prose comes back trimmed, which must not happen under the cursor.
  const [lastTyped, setLastTyped] = useState<string>();
  const [field] = useState(() => typingIn(options, setFailure));
  useLayoutEffect(() => field.follow(options));

  useEffect(() => {
    const leaving = isProse ? AppState.addEventListener('change', () => field.afterPause.flush()) : undefined;
    return () => leaving?.remove();
  }, [field, isProse]);
  useEffect(() => () => void (isTyping(name) && field.end()), [field, name]);

  const isLeft = text !== undefined && !typing;
  const reading = isLeft || (text !== undefined && isProse) ? read(text) : undefined;
  const fault = reading && 'fault' in reading ? reading : undefined;
  const reason = text !== undefined && failure ? describe(failure.cause) : fault?.fault;
  return {
    text: text ?? (typing && isProse ? lastTyped : undefined) ?? shown,
    /** The field was left with text that is not saved. */
    isLeft,
    reason: reason ?? (isLeft ? t('notSaved') : undefined),
    stands: isProse ? '' : shown,
    choices: (fault?.choices ?? []).map(({ label, value }) => ({
      label,
      pick: () => void field.give(value),
    })),
    /** The text is a value, but the app was closed on it or saving failed. */
    canSave: isLeft && !fault,
    type(typed: string) {
      if (isProse) setLastTyped(typed);
      field.type(typed);
    },
    onBlur: (event?: BlurEvent) => void (!keepsCursor(event) && isTyping(name) && field.end(TAP)),
    /** Resolves to whether nothing is left unsaved. */
    end: () => field.end(),
    give: field.give,
    discard: field.discard,
  };
}

export type TypedValue = Omit<ReturnType<typeof useTypedValue>, 'give'>;

function typingIn<Value>(
  options: Options<Value>,
  setFailure: (failure: { cause: unknown } | undefined) => void,
) {
  const { name } = options;
  let keystrokes = 0;
  let saving: { keystrokes: number; isSaved: Promise<boolean> } | undefined;
  const afterPause = debounce(() => void save(), PAUSE);

  async function give(value: Value): Promise<boolean> {
    const before = keystrokes;
    try {
      await options.onValue(value);
    } catch (cause) {
      setFailure({ cause });
      return false;
    }
    setFailure(undefined);
    if (keystrokes === before) keepTyped(name, undefined);
    return true;
  }

  /** Enter, the blur that follows it and a tap on Save are one save. */
  async function save(): Promise<boolean> {
    if (saving?.keystrokes === keystrokes) return saving.isSaved;
    const text = readTyped(name);
    if (text === undefined) return true;
    const reading = options.read(text);
    if ('fault' in reading) return false;
    const attempt = (saving = { keystrokes, isSaved: give(reading.value) });
    return attempt.isSaved.finally(() => saving === attempt && (saving = undefined));
  }

  async function end(delay = 0): Promise<boolean> {
    const before = keystrokes;
    const stop = () => keystrokes === before && stopTyping(name);
    afterPause.cancel();
    const isSaved = await save();
    if (isSaved || !delay) stop();
    else setTimeout(stop, delay);
    return isSaved;
  }

  return {
    follow: (latest: Options<Value>) => void (options = latest),
    afterPause,
    give,
    end,
    type(text: string) {
      keystrokes++;
      startTyping(name, end);
      setFailure(undefined);
      keepTyped(name, text);
      if (options.isProse) afterPause();
    },
    discard() {
      setFailure(undefined);
      keepTyped(name, undefined);
    },
  };
}
