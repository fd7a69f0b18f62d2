import { defineText } from '@incident/core/text/define';

export const syncText = defineText('sync', {
  offline: { en: 'Offline', nl: 'Offline' },
  offlineIdle: { en: 'Offline · you can still report', nl: 'Offline · je kunt gewoon melden' },
  unsynced_one: { en: '{{count}} unsynced item', nl: '{{count}} item nog niet verzonden' },
  unsynced_other: { en: '{{count}} unsynced items', nl: '{{count}} items nog niet verzonden' },
  sending: { en: 'Sending', nl: 'Bezig met verzenden' },
  refused_one: { en: '{{count}} item was refused', nl: '{{count}} item is geweigerd' },
  refused_other: { en: '{{count}} items were refused', nl: '{{count}} items zijn geweigerd' },
  failing: { en: 'Syncing failed', nl: 'Synchroniseren is mislukt' },
  downloading: {
    en: 'Loading records: {{received}} of {{total}}. You can report meanwhile.',
    nl: 'Gegevens laden: {{received}} van {{total}}. Je kunt intussen melden.',
  },
});
