import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const PAUSE = 500;

/** Runs the last save when typing pauses, and at once when the field or the app is left. */
export function useSaveAfterPause() {
  const [afterPause] = useState(() => debounce((save: () => unknown) => void save(), PAUSE));
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => afterPause.flush());
    return () => {
      leaving.remove();
      afterPause.flush();
    };
  }, [afterPause]);
  return afterPause;
}
