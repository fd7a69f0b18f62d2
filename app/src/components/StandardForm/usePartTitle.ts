import { INJURY } from '@incident/core/forms/content/injury';
import { labelIn } from '@incident/core/forms/definition';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import type { Part } from './parts';

export function usePartTitle(): (part: Part) => string {
  const t = useText('forms');
  const language = useLanguage();
  return (part) => {
    if (part.kind === 'section') return labelIn(part.section.title, language);
    if (part.kind === 'notices') return t('notices');
    return part.kind === 'person' && (part.person.incident.people.length > 1 || part.person.position > 1)
      ? t('person', { number: part.person.position })
      : labelIn(INJURY.title, language);
  };
}
