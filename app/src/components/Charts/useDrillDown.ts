import { wordingFor } from '@incident/core/charts/wording';
import { readDrill, recordsBehind } from '@incident/core/kpis/drill';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import { useFacts } from '../../store/facts';
import type { Selection } from '../shared/selection';

/** The records that a list's `drill` parameter selects. */
export function useDrillDown(text: string | undefined): Selection | undefined {
  const facts = useFacts();
  const language = useLanguage();
  return useMemo(() => {
    const drill = readDrill(text ?? '');
    if (!drill) return undefined;
    const ids = new Set(recordsBehind(facts, drill).map(({ id }) => id));
    return { label: wordingFor(facts, language).drill(drill), ids };
  }, [facts, language, text]);
}
