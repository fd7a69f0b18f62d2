import type { ProblemEntry } from './entry';

export const deliveryProblems = {
  too_large: { status: 413, en: 'This is too large to send.', nl: 'Dit is te groot om te versturen.' },
  malformed: { en: 'The request could not be read.', nl: 'Het verzoek kon niet worden gelezen.' },
  too_deep: { en: 'Nest values at most {{max}} deep.', nl: 'Nest waarden hoogstens {{max}} diep.' },
  too_many_requests: {
    status: 429,
    en: 'Too many attempts. Wait a little and try again.',
    nl: 'Te veel pogingen. Wacht even en probeer het opnieuw.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    nl: 'Er ging iets mis op de server. Probeer het opnieuw.',
  },

  unreachable: {
    en: 'The server cannot be reached. Check your connection and try again.',
    nl: 'De server is niet bereikbaar. Controleer je verbinding en probeer het opnieuw.',
  },
  storage_failed: {
    en: 'The storage on this device cannot be used right now. Nothing has been removed. Try again.',
    nl: 'De opslag van dit apparaat is nu niet te gebruiken. Er is niets verwijderd. Probeer het opnieuw.',
  },
  app_outdated: {
    en: 'A newer version of the app has been used on this device. Update the app to continue.',
    nl: 'Op dit apparaat is een nieuwere versie van de app gebruikt. Werk de app bij om verder te gaan.',
  },
  file_lost: {
    en: 'The file is no longer on this device.',
    nl: 'Het bestand staat niet meer op dit apparaat.',
  },
  changed_since: {
    en: 'This came too late for the closed incident, and you have changed it again since. Trying again replaces your newer value.',
    nl: 'Dit kwam te laat voor het afgesloten incident, en je hebt het daarna opnieuw gewijzigd. Opnieuw proberen vervangt je nieuwere waarde.',
  },
  file_replaced: {
    en: 'Another file has been attached since. Save this one if you still need it, and then discard it.',
    nl: 'Er is intussen een ander bestand bijgevoegd. Bewaar dit bestand als je het nog nodig hebt, en gooi het daarna weg.',
  },
  storage_full: {
    en: 'Not saved: the storage on this device is full. Free some space and try again.',
    nl: 'Niet opgeslagen: de opslag van dit apparaat is vol. Maak ruimte vrij en probeer het opnieuw.',
  },
} satisfies Record<string, ProblemEntry>;
