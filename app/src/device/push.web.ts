import type { DevicePush } from './devicePush';

// A closed page cannot be woken without a hosted push service. The bell and e-mail do this job on the web.
export const pushService: DevicePush = {
  permission: async () => 'unavailable',
  register: async () => '',
  schedule: async () => undefined,
  cancelAll: async () => undefined,
  raise: async () => undefined,
  withdraw: async () => undefined,
  onReceive: () => () => undefined,
};
