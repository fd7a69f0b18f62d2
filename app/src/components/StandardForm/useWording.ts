import type { Wording } from '@incident/core/forms/describe';
import { memberName } from '@incident/core/records/member';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import { currentRecords, useOrganisation } from '../../store/records';
import { incidentName } from '../shared/incidentName';

/** What it takes to put answers into words. */
export function useWording(): Wording {
  const language = useLanguage();
  const { timeZone } = useOrganisation();
  return useMemo(
    () => ({
      language,
      timeZone,
      memberName: (uid) => memberName(currentRecords().get('member', uid), language),
      incidentName(id) {
        const incident = currentRecords().get('incident', id);
        return incident && incidentName(incident.number, incident.title);
      },
    }),
    [language, timeZone],
  );
}
