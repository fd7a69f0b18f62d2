import type { ProblemEntry } from './entry';

export const formProblems = {
  not_a_number: { en: 'Enter one number, such as 12.5.', nl: 'Vul één getal in, zoals 12,5.' },
  not_an_option: { en: 'Use one of these codes: {{codes}}.', nl: 'Gebruik een van deze codes: {{codes}}.' },
  industry_quantity: {
    en: 'Send this amount as quantityKg (chemical) or quantityLost (logistics).',
    nl: 'Stuur deze hoeveelheid als quantityKg (chemie) of quantityLost (logistiek).',
  },
  two_decimals: { en: 'Use at most two decimals.', nl: 'Gebruik hoogstens twee decimalen.' },
  whole_number: { en: 'Enter a whole number.', nl: 'Vul een heel getal in.' },
  cas_format: { en: 'A CAS number looks like 67-64-1.', nl: 'Een CAS-nummer ziet eruit als 67-64-1.' },
  cas_check_digit: {
    en: 'The last digit does not fit this CAS number. Check it against the safety data sheet.',
    nl: 'Het laatste cijfer past niet bij dit CAS-nummer. Controleer het op het veiligheidsinformatieblad.',
  },
  un_number: {
    en: 'A UN number has four digits, such as 1203.',
    nl: 'Een UN-nummer heeft vier cijfers, zoals 1203.',
  },
  form_empty: { en: 'Add at least one question.', nl: 'Voeg minstens één vraag toe.' },
  form_unnamed_section: { en: 'A section has no title.', nl: 'Een onderdeel heeft geen titel.' },
  form_unnamed_question: {
    en: 'A question in “{{name}}” has no text.',
    nl: 'Een vraag in ‘{{name}}’ heeft geen tekst.',
  },
  form_needs_options: {
    en: '“{{name}}” needs at least one option, and each option needs its own text.',
    nl: '‘{{name}}’ heeft minstens één optie nodig, en elke optie een eigen tekst.',
  },
  form_key_taken: {
    en: 'The key of “{{name}}” is already in use.',
    nl: 'De sleutel van ‘{{name}}’ is al in gebruik.',
  },
  form_circular: {
    en: '“{{name}}” can never be shown: its condition leads back to itself.',
    nl: '‘{{name}}’ kan nooit worden getoond: de voorwaarde verwijst terug naar zichzelf.',
  },
  form_retired_condition: {
    en: '“{{name}}” depends on “{{other}}”, which is retired.',
    nl: '‘{{name}}’ hangt af van ‘{{other}}’, en die vraag is vervallen.',
  },
  form_broken_condition: {
    en: 'The condition of “{{name}}” needs a question and an answer that the form offers.',
    nl: 'De voorwaarde van ‘{{name}}’ heeft een vraag en een antwoord nodig die in het formulier staan.',
  },
} satisfies Record<string, ProblemEntry>;
