import type { ProblemEntry } from './entry';

export const valueProblems = {
  required: { en: 'Fill this in.', nl: 'Vul dit in.' },
  invalid: { en: 'This value is not valid.', nl: 'Deze waarde is niet geldig.' },
  invalid_email: { en: 'Enter a valid e-mail address.', nl: 'Vul een geldig e-mailadres in.' },
  invalid_date: { en: 'Enter a valid date.', nl: 'Vul een geldige datum in.' },
  too_short: { en: 'Use at least {{min}} characters.', nl: 'Gebruik minstens {{min}} tekens.' },
  too_long: {
    en: 'Use at most {{max}} characters. This has {{length}}.',
    nl: 'Gebruik hoogstens {{max}} tekens. Dit zijn er {{length}}.',
  },
  too_small: { en: 'Enter {{min}} or more.', nl: 'Vul {{min}} of meer in.' },
  too_big: { en: 'Enter {{max}} or less.', nl: 'Vul {{max}} of minder in.' },
  too_many: { en: 'No more than {{max}} fit here.', nl: 'Hier passen er hoogstens {{max}}.' },
  too_many_photos: {
    en: 'You can add up to {{max}} photos.',
    nl: "Je kunt hoogstens {{max}} foto's toevoegen.",
  },
  unknown_field: { en: 'There is no field called {{name}}.', nl: 'Er is geen veld dat {{name}} heet.' },
  fixed_field: { en: 'This cannot be changed afterwards.', nl: 'Dit kun je achteraf niet wijzigen.' },
  in_future: {
    en: 'This time is in the future. Choose now or earlier.',
    nl: 'Dit tijdstip ligt in de toekomst. Kies nu of eerder.',
  },
  period_reversed: { en: 'The end lies before the start.', nl: 'Het einde ligt voor het begin.' },
  period_too_long: {
    en: 'Choose a period of at most {{max}} years.',
    nl: 'Kies een periode van hoogstens {{max}} jaar.',
  },
  unknown_site: { en: 'This site does not exist.', nl: 'Deze locatie bestaat niet.' },
  unknown_member: {
    en: 'This person is not in your organisation.',
    nl: 'Deze persoon hoort niet bij je organisatie.',
  },
} satisfies Record<string, ProblemEntry>;
