import type * as Phone from './announce';

// A browser reads out `role="alert"` and `role="status"` by itself.
export const announce: typeof Phone.announce = () => {};
export const useAnnouncement: typeof Phone.useAnnouncement = () => {};
