import { defineText } from '@incident/core/text/define';

export const typingText = defineText('typing', {
  notSaved: { en: 'This is not saved yet.', nl: 'Dit is nog niet opgeslagen.' },
  stands: { en: 'It is still {{value}}.', nl: 'Het is nog {{value}}.' },
  use: { en: 'Use this', nl: 'Gebruik dit' },
  discard: { en: 'Discard', nl: 'Weggooien' },
  notUsed: {
    en: '“{{text}}” is not used. Correct or discard it.',
    nl: '‘{{text}}’ is niet overgenomen. Verbeter het of gooi het weg.',
  },
  goOnWithout: { en: 'Go on without “{{text}}”?', nl: 'Doorgaan zonder ‘{{text}}’?' },
  formStands: {
    en: 'What you typed is not used. The report keeps the time and weather that the form shows.',
    nl: 'Wat je typte is niet overgenomen. De melding houdt het tijdstip en het weer uit het formulier.',
  },
  goOn: { en: 'Go on without it', nl: 'Toch doorgaan' },
  correct: { en: 'Correct it', nl: 'Verbeteren' },
  unsavedAnswer: { en: 'An answer is not saved', nl: 'Een antwoord is niet opgeslagen' },
  unsavedHours: { en: 'Hours worked are not saved', nl: 'Gewerkte uren zijn niet opgeslagen' },
});
