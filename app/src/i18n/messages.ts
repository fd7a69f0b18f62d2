import { defineText } from '@incident/core/text/define';

export const messageText = defineText('messages', {
  write: { en: 'Write a message', nl: 'Schrijf een bericht' },
  send: { en: 'Send', nl: 'Versturen' },
  addPhotos: { en: 'Add photos', nl: "Foto's toevoegen" },
  you: { en: 'You', nl: 'Jij' },
  earlier: { en: 'Show earlier messages', nl: 'Toon eerdere berichten' },
  empty: { en: 'No messages yet', nl: 'Nog geen berichten' },
  emptyHint: {
    en: 'Everyone who can see this incident can read along. Leave out medical details.',
    nl: 'Iedereen die dit incident kan zien, leest mee. Laat medische gegevens weg.',
  },
  overwritten: {
    en: '{{field}} was changed on two devices. The later change was kept. Overwritten: “{{value}}”',
    nl: '{{field}} is op twee apparaten gewijzigd. De laatste wijziging is bewaard. Overschreven: “{{value}}”',
  },
  overwrittenEmpty: {
    en: '{{field}} was cleared on one device and changed on another. The later change was kept.',
    nl: '{{field}} is op het ene apparaat gewist en op het andere gewijzigd. De laatste wijziging is bewaard.',
  },
  overwrittenHidden: {
    en: '{{field}} was changed on two devices. The later change was kept. Coordinators find the other value in the history.',
    nl: '{{field}} is op twee apparaten gewijzigd. De laatste wijziging is bewaard. Coördinatoren vinden de andere waarde in de geschiedenis.',
  },
  reopened: {
    en: 'The incident was reopened, because the action “{{title}}” is open.',
    nl: 'Het incident is heropend, omdat de actie “{{title}}” openstaat.',
  },
  renumbered: {
    en: 'The server was restored from a backup. This incident was number {{from}} and is now number {{to}}.',
    nl: 'De server is teruggezet uit een back-up. Dit incident had nummer {{from}} en heeft nu nummer {{to}}.',
  },
});
