import type { Finding } from '@incident/core/charts/findings';
import type { IconName } from '../kit/Icon';

export const findingIcons: Record<Finding['kind'], IconName> = {
  highMonth: 'trending-up-outline',
  lowMonth: 'trending-down-outline',
  lastingRise: 'trending-up-outline',
  lastingFall: 'trending-down-outline',
  outcome: 'checkmark-done-outline',
  noOutcome: 'hourglass-outline',
  quietSite: 'volume-mute-outline',
  unaddressed: 'alert-circle-outline',
  overduePile: 'time-outline',
  repeatedCause: 'repeat-outline',
  comparison: 'swap-horizontal-outline',
  overdue: 'time-outline',
};
