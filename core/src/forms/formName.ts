import type { Label, LabelLanguage } from '../records/question';
import { translator } from '../text/translate';
import { standardProfileLabels } from '../text/vocabulary';
import { BUILT_IN_PROFILES, type BuiltInProfile } from './catalogue';
import { perLabelLanguage } from './definition';

/** What a custom form is called until its admin names it. */
export const startingName = (copied?: BuiltInProfile) =>
  perLabelLanguage((language) =>
    copied
      ? translator('vocabulary', language)('ownCopy', { profile: standardProfileLabels[copied][language] })
      : standardProfileLabels.custom[language],
  );

/** Once a form has a name in one language, the other follows it in place of keeping the starting name. */
export function ownName(name: Label): Label {
  const starts = [undefined, ...(Object.keys(BUILT_IN_PROFILES) as BuiltInProfile[])].map(startingName);
  const given = (language: LabelLanguage) =>
    starts.some((start) => start[language] === name[language]) ? '' : name[language];
  const own = perLabelLanguage(given);
  return Object.values(own).some((words) => words.trim()) ? own : name;
}
