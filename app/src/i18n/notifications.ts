import { defineText } from '@incident/core/text/define';

export const notificationText = defineText('notifications', {
  unreadCount: { en: '{{count}} unread', nl: '{{count}} ongelezen' },
  unread: { en: 'Unread', nl: 'Ongelezen' },
  allRead: { en: 'All read', nl: 'Alles gelezen' },
  markAllRead: { en: 'Mark all as read', nl: 'Markeer als gelezen' },
  clearAll: { en: 'Clear all', nl: 'Alles wissen' },
  clearQuestion: { en: 'Clear all notifications?', nl: 'Alle notificaties wissen?' },
  clearEffect: {
    en: 'The reports and actions themselves stay.',
    nl: 'De meldingen en acties zelf blijven staan.',
  },
  none: { en: 'No notifications', nl: 'Geen notificaties' },
  noneHint: {
    en: 'News about reports and about your actions shows up here.',
    nl: 'Nieuws over meldingen en over je acties zie je hier.',
  },

  togglesHint: {
    en: 'Under the bell, and by e-mail if your server sends mail.',
    nl: 'Onder de bel, en per e-mail als je server mail verstuurt.',
  },
  reported: { en: 'New reports', nl: 'Nieuwe meldingen' },
  assigned: { en: 'New actions for me', nl: 'Nieuwe acties voor mij' },
  overdue: { en: 'My overdue actions', nl: 'Mijn acties die te laat zijn' },
  reply: { en: 'Replies to my reports', nl: 'Reacties op mijn meldingen' },
  closed: { en: 'My report is closed', nl: 'Mijn melding is afgesloten' },
  reopened: { en: 'Reopened incidents', nl: 'Heropende incidenten' },
  shared: { en: 'Incidents shared with me', nl: 'Met mij gedeelde incidenten' },
  rule: { en: 'Automation rules', nl: 'Automatische regels' },

  channel: { en: 'Overdue actions', nl: 'Acties die te laat zijn' },
  tapToOpen: { en: 'Tap to see what is left to do.', nl: 'Tik om te zien wat er nog moet gebeuren.' },
  offer: {
    en: 'This phone can remind you at 08:00 when one of your actions is overdue.',
    nl: 'Deze telefoon kan je om 08:00 een herinnering geven als een van je acties te laat is.',
  },
  switchOn: { en: 'Turn on reminders', nl: 'Herinneringen aanzetten' },
  notNow: { en: 'Not now', nl: 'Niet nu' },
  blocked: {
    en: 'This phone blocks the 08:00 reminders. Allow notifications in its settings.',
    nl: 'Deze telefoon blokkeert de herinneringen van 08:00. Sta notificaties toe in de instellingen.',
  },
  openSettings: { en: 'Open settings', nl: 'Instellingen openen' },
});
