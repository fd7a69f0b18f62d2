import type { Findings } from '@incident/core/privacy/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../../api/client';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useLanguage } from '../../i18n/language';
import { syncNow } from '../../store/sync';

/** These calls go through all of an organisation's records. */
const PATIENT = { timeout: 300_000 };

/** What was found of one person, and the admin's choice of it. At first that is their identity and no text. */
export function usePersonRequest(name: string) {
  const language = useLanguage();
  const search = useAttempt();
  const [found, setFound] = useState<Findings>();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [hasErased, setHasErased] = useState(false);

  const load = () =>
    search.run(async () => {
      const { data } = await api.post<Findings>('/privacy/findings', { name, language }, PATIENT);
      setFound(data);
      setChosen(new Set(data.items.flatMap(({ key, what }) => (what === 'text' ? [] : key))));
    });
  const loadOnce = useEffectEvent(load);
  useEffect(() => void loadOnce(), []);

  return {
    found,
    chosen,
    hasErased,
    failure: { error: search.error, reload: async () => void (await load()) },
    choose(keys: string[], isChosen: boolean) {
      const changed = new Set(keys);
      setChosen(
        (before) => new Set([...before].filter((key) => !changed.has(key)).concat(isChosen ? keys : [])),
      );
    },
    export: (fileName: string) =>
      download('/privacy/export', `${fileName}.docx`, {}, { name, language, keys: [...chosen] }),
    async erase({ terms, items, more }: Findings) {
      await api.post('/privacy/erasures', { terms, keys: [...chosen] }, PATIENT);
      // Not searched again: without the identity, a first name on its own is no longer known to be theirs.
      setFound({ terms, more, items: items.filter(({ key }) => !chosen.has(key)) });
      setChosen(new Set());
      setHasErased(true);
      void syncNow();
    },
  };
}
