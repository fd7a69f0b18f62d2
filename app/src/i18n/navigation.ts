import { defineText } from '@incident/core/text/define';

export const navigationText = defineText('navigation', {
  product: { en: 'Incidents', nl: 'Incidenten' },
  menu: { en: 'Main menu', nl: 'Hoofdmenu' },
  report: { en: 'Report', nl: 'Melden' },
  reportIncident: { en: 'Report incident', nl: 'Incident melden' },
  Home: { en: 'Home', nl: 'Start' },
  Incidents: { en: 'Incidents', nl: 'Incidenten' },
  Actions: { en: 'Actions', nl: 'Acties' },
  Charts: { en: 'Charts', nl: 'Grafieken' },
  Observations: { en: 'Observations', nl: 'Observaties' },
  Admin: { en: 'Admin', nl: 'Beheer' },
  Notifications: { en: 'Notifications', nl: 'Notificaties' },
  unreadNotifications: { en: 'Notifications, {{count}} unread', nl: 'Notificaties, {{count}} ongelezen' },
  Settings: { en: 'Settings', nl: 'Instellingen' },
});
