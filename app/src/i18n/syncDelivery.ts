import { defineText } from '@incident/core/text/define';

export const deliveryText = defineText('delivery', {
  savedHere: { en: 'Saved on this phone', nl: 'Opgeslagen op deze telefoon' },
  savedInBrowser: { en: 'Saved on this device', nl: 'Opgeslagen op dit apparaat' },
  savedHereHint: {
    en: 'Nobody else has it yet. It is sent by itself as soon as there is a connection.',
    nl: 'Nog niemand anders heeft de melding. Ze wordt vanzelf verzonden zodra er verbinding is.',
  },
  notReceived: { en: 'Nobody has received this yet', nl: 'Niemand heeft dit nog ontvangen' },
  notReceivedHint: {
    en: 'Only your draft was sent, and a draft alerts nobody. The report goes by itself as soon as there is a connection.',
    nl: 'Alleen je concept is verzonden, en daarvan krijgt niemand bericht. De melding gaat vanzelf zodra er verbinding is.',
  },
  sending: { en: 'Sending…', nl: 'Wordt verzonden…' },
  received: { en: 'Received as number {{number}}', nl: 'Ontvangen als nummer {{number}}' },
  restPending: {
    en: 'Photos or changes are still pending on this device.',
    nl: "Er wachten nog foto's of wijzigingen op dit apparaat.",
  },
  onlyHere: { en: 'On this device, not sent yet', nl: 'Op dit apparaat, nog niet verzonden' },
  changeOnlyHere: {
    en: 'Change saved on this device, not sent yet',
    nl: 'Wijziging opgeslagen op dit apparaat, nog niet verzonden',
  },
  sharingUnsent: {
    en: 'Not sent yet. Until it is, nobody gains or loses access.',
    nl: 'Nog niet verzonden. Tot die tijd krijgt of verliest niemand toegang.',
  },

  refused: {
    en: 'The server did not accept a change',
    nl: 'De server heeft een wijziging niet geaccepteerd',
  },
  refusedHint: {
    en: 'It is still on this device. See why, and what you can do.',
    nl: 'Ze staat nog op dit apparaat. Bekijk waarom, en wat je kunt doen.',
  },
  notSaved_one: { en: '{{count}} change not saved', nl: '{{count}} wijziging niet opgeslagen' },
  notSaved_other: { en: '{{count}} changes not saved', nl: '{{count}} wijzigingen niet opgeslagen' },
  metClosed: {
    en: 'A colleague closed this incident first. Your work is still on this device.',
    nl: 'Een collega had dit incident al afgesloten. Je werk staat nog op dit apparaat.',
  },
  reopenAndSend: { en: 'Reopen and send', nl: 'Heropenen en verzenden' },
  sendAgain: { en: 'Send again', nl: 'Opnieuw verzenden' },
  review: { en: 'Review', nl: 'Bekijken' },
  closeRefused: { en: 'Closing was refused', nl: 'Afsluiten is geweigerd' },
  stepRefused: {
    en: 'Your step to “{{status}}” did not go through',
    nl: 'Je stap naar “{{status}}” is niet doorgegaan',
  },
  understood: { en: 'OK', nl: 'OK' },

  exportWaiting: {
    en: 'Not sent yet: {{parts}}. Exporting sends this first.',
    nl: 'Nog niet verzonden: {{parts}}. Bij het exporteren gaat dit eerst.',
  },
  exportIncomplete: { en: 'Export an incomplete report?', nl: 'Een onvolledig rapport exporteren?' },
  exportMissing: {
    en: 'The file will lack your latest changes to: {{parts}}. They have not reached the server.',
    nl: 'In het bestand ontbreken je laatste wijzigingen in: {{parts}}. Die hebben de server niet bereikt.',
  },
  exportAnyway: { en: 'Export anyway', nl: 'Toch exporteren' },
});
