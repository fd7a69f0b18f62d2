import type * as phone from './background';

// A page syncs while it is open, also in a hidden tab. A closed one runs nothing.
export const defineBackgroundSync: typeof phone.defineBackgroundSync = () => undefined;
export const scheduleBackgroundSync: typeof phone.scheduleBackgroundSync = async () => undefined;
