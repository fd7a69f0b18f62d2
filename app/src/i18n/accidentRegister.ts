import { defineText } from '@incident/core/text/define';

export const accidentRegisterText = defineText('accidentRegister', {
  explanation: {
    en: 'Accidents at work with death, permanent injury, hospital admission or more than three working days of absence (Arbowet art. 9(2)).',
    nl: 'Arbeidsongevallen met overlijden, blijvend letsel, ziekenhuisopname of meer dan drie werkdagen verzuim (Arbowet art. 9 lid 2).',
  },
  year: { en: 'Year', nl: 'Jaar' },
  allYears: { en: 'All years', nl: 'Alle jaren' },
  empty: { en: 'No accidents on the register', nl: 'Geen ongevallen in het register' },
  emptyHint: {
    en: 'It fills itself from the injured persons on the Standard tab of each incident.',
    nl: 'Het register vult zich met de getroffenen op het tabblad Norm van elk incident.',
  },
  workDays_one: { en: '{{count}} working day lost', nl: '{{count}} werkdag verzuim' },
  workDays_other: { en: '{{count}} working days lost', nl: '{{count}} werkdagen verzuim' },
  stillAbsent: { en: 'Still absent', nl: 'Verzuim loopt nog' },
});
