import type { ObservationType } from '@incident/core/records/observation';
import type { IconName } from '../kit/Icon';

/** The types that people record in the app. The others arrive through the API. */
export const recordedTypes = ['behaviour', 'inspection', 'unsafe_situation'] as const;

export const observationIcons: Record<ObservationType, IconName> = {
  behaviour: 'eye-outline',
  inspection: 'clipboard-outline',
  unsafe_situation: 'warning-outline',
  deviation: 'git-branch-outline',
  lmra: 'stopwatch-outline',
};
