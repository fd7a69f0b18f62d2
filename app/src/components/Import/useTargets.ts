import { labelIn } from '@incident/core/forms/definition';
import { importTargets, type Target } from '@incident/core/imports/targets';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useFormLibrary } from '../../store/forms';
import { useRecords } from '../../store/records';

export type NamedTarget = Target & { label: string };

/** Everything that a column can go to, named in the user's language. */
export function useTargets(): NamedTarget[] {
  const t = useText('imports');
  const language = useLanguage();
  const library = useFormLibrary();
  const sites = useRecords('site');
  const members = useRecords('member');
  return useMemo(
    () =>
      importTargets({ library, sites, members }).map((target) => {
        const { group, question } = target;
        const label = labelIn(question.label, language);
        return {
          ...target,
          label: group === 'person' || group === 'otherForm' ? t(group, { label }) : label,
        };
      }),
    [library, sites, members, language, t],
  );
}
