import type { IconName } from './Icon';

/** One choice of a segmented control, a set of chips or a select field. */
export type Option<Value extends string = string> = { value: Value; label: string; icon?: IconName };
