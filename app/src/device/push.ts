import type { Push } from '@incident/core/notifications/pushService';
import { byMorning, MOST_MORNINGS, type Morning } from '@incident/core/notifications/reminders';
import { headlineOf } from '@incident/core/notifications/text';
import { id } from '@incident/core/records/values';
import { coalesce } from '@incident/core/time/turns';
import { translator } from '@incident/core/text/translate';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { currentLanguage } from '../i18n/language';
import type { DevicePush } from './devicePush';

const CHANNEL = 'reminders';
/** Android sets importance per channel, and a user may silence the reminders alone. */
const URGENT_CHANNEL = 'urgent';
/** iOS refuses a time that has passed, and takes it in whole seconds. */
const LEAST_LEAD_MS = 2000;

const times = new Map<string, number>();
const words = () => translator('notifications', currentLanguage());

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: request.content.data?.isUrgent === true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: words()('channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function ensureUrgentChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(URGENT_CHANNEL, {
    name: words()('urgentChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** No titles, since anyone can read a lock screen. The identifier changes with the content. */
function requestFor({ at, actionIds }: Morning) {
  const count = actionIds.length;
  const data = count === 1 ? { actionId: actionIds[0] } : {};
  const language = currentLanguage();
  return {
    identifier: [at, language, data.actionId ?? count].join('_'),
    content: {
      title: headlineOf({ kind: 'overdue', count }, language),
      body: words()('tapToOpen'),
      sound: true,
      data,
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  } satisfies Notifications.NotificationRequestInput;
}

/** Changes only what differs, so a sync without news costs one native call. */
const matchSystem = coalesce(async () => {
  const wanted = byMorning(times).slice(0, MOST_MORNINGS).map(requestFor);
  const held = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  for (const stale of held.filter((one) => !wanted.some(({ identifier }) => identifier === one))) {
    await Notifications.cancelScheduledNotificationAsync(stale);
  }
  const missing = wanted.filter(({ identifier }) => !held.includes(identifier));
  if (missing.length > 0) await ensureChannel();
  for (const request of missing) {
    if (request.trigger.date > Date.now() + LEAST_LEAD_MS)
      await Notifications.scheduleNotificationAsync(request);
  }
});

function pushIn({ notification }: Notifications.NotificationResponse): Push {
  const { isUrgent, incidentId, actionId } = notification.request.content.data ?? {};
  return isUrgent
    ? { kind: 'urgent', incidentId: id.safeParse(incidentId).data }
    : { kind: 'overdue', actionId: id.safeParse(actionId).data };
}

export const pushService: DevicePush = {
  async permission() {
    // Android 13 reports `denied` before it has ever asked, so the status itself says too little.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'undecided' : 'denied';
  },

  async register() {
    // Android shows its question only to an app that has a channel.
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return '';
  },

  schedule(actionId, at) {
    times.set(actionId, at);
    return matchSystem();
  },

  cancelAll() {
    times.clear();
    return matchSystem();
  },

  async raise(identifier, push) {
    await ensureUrgentChannel();
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title: headlineOf(push, currentLanguage()),
        body: words()('tapToAnswer'),
        sound: true,
        data: { isUrgent: true, ...(push.incidentId && { incidentId: push.incidentId }) },
      },
      // A channel alone means now, on iOS too.
      trigger: { channelId: URGENT_CHANNEL },
    });
  },

  withdraw: (identifier) => Notifications.dismissNotificationAsync(identifier),

  onReceive(handler) {
    function deliver(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Or the next listener, after signing in again, would get this tap once more.
      Notifications.clearLastNotificationResponse();
      handler(pushIn(response));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    deliver(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
