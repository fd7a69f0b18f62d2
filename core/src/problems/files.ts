import type { ProblemEntry } from './entry';

export const fileProblems = {
  not_an_image: {
    status: 415,
    en: 'This file is not a photo that can be read. Choose a JPEG or PNG.',
    nl: 'Dit bestand is geen leesbare foto. Kies een JPEG of PNG.',
  },
  heic_unsupported: {
    status: 415,
    en: 'This HEIC photo cannot be read here. Save it as a JPEG and add it again.',
    nl: 'Deze HEIC-foto kan hier niet worden gelezen. Sla hem op als JPEG en voeg hem opnieuw toe.',
  },
  attachment_type: {
    status: 415,
    en: 'Attach a PDF, an Office file or an image.',
    nl: 'Voeg een pdf, een Office-bestand of een afbeelding toe.',
  },
  file_too_large: {
    status: 413,
    en: 'This file is larger than {{max}} MB.',
    nl: 'Dit bestand is groter dan {{max}} MB.',
  },
  file_missing: {
    status: 404,
    en: 'The server has lost this file. It returns when a device that still has it connects.',
    nl: 'De server is dit bestand kwijt. Het komt terug zodra een apparaat dat het nog heeft verbinding maakt.',
  },
  record_damaged: {
    status: 409,
    en: 'This record is damaged on the server. Ask whoever runs the server to restore it.',
    nl: 'Deze gegevens zijn op de server beschadigd. Vraag de beheerder van de server om ze te herstellen.',
  },
  file_id_taken: {
    status: 409,
    en: 'Another file was already stored under this id.',
    nl: 'Onder dit id is al een ander bestand opgeslagen.',
  },
} satisfies Record<string, ProblemEntry>;
