import type { ProblemEntry } from './entry';
import { importProblems } from './imports';

/** Every refusal that the product can give. */
export const catalogue = {
  // Values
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

  // Forms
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

  // Access
  unauthorized: { status: 401, en: 'Sign in to continue.', nl: 'Log in om verder te gaan.' },
  forbidden: { status: 403, en: 'Your role does not allow this.', nl: 'Met jouw rol kan dit niet.' },
  not_found: {
    status: 404,
    en: 'This does not exist, or you no longer have access to it.',
    nl: 'Dit bestaat niet, of je hebt er geen toegang meer toe.',
  },
  deleted: { status: 404, en: 'This has been deleted.', nl: 'Dit is verwijderd.' },
  last_admin: {
    status: 409,
    en: 'Make someone else an admin first: the organisation needs one.',
    nl: 'Maak eerst iemand anders beheerder: de organisatie heeft er een nodig.',
  },

  // Accounts
  wrong_credentials: {
    status: 401,
    en: 'This e-mail address and password do not match.',
    nl: 'Dit e-mailadres en wachtwoord horen niet bij elkaar.',
  },
  wrong_password: { en: 'This is not your current password.', nl: 'Dit is niet je huidige wachtwoord.' },
  reset_link_invalid: {
    en: 'This link has expired or was already used. Ask for a new one.',
    nl: 'Deze link is verlopen of al gebruikt. Vraag een nieuwe aan.',
  },
  deactivated: {
    status: 401,
    en: 'Your account has been deactivated. Ask your admin.',
    nl: 'Je account is gedeactiveerd. Vraag het je beheerder.',
  },
  email_taken: {
    status: 409,
    en: 'There is already an account with this e-mail address. Sign in instead.',
    nl: 'Er is al een account met dit e-mailadres. Log daarmee in.',
  },
  registration_closed: {
    status: 403,
    en: 'This server takes no new organisations. Ask your admin for an invite code.',
    nl: 'Op deze server kun je geen nieuwe organisatie starten. Vraag je beheerder om een uitnodigingscode.',
  },
  invite_unknown: {
    en: 'This invite code is not known. Check its 8 characters.',
    nl: 'Deze uitnodigingscode is niet bekend. Controleer de 8 tekens.',
  },
  invite_used: {
    en: 'This invite code has already been used. Ask your admin for a new one.',
    nl: 'Deze uitnodigingscode is al gebruikt. Vraag je beheerder om een nieuwe.',
  },
  invite_expired: {
    en: 'This invite code has expired. Ask your admin for a new one.',
    nl: 'Deze uitnodigingscode is verlopen. Vraag je beheerder om een nieuwe.',
  },

  // Files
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
  file_id_taken: {
    status: 409,
    en: 'Another file was already stored under this id.',
    nl: 'Onder dit id is al een ander bestand opgeslagen.',
  },

  // Status flow
  incident_locked: {
    status: 409,
    en: 'The investigation has started, so the report can no longer be edited. Add a message instead.',
    nl: 'Het onderzoek is gestart, dus de melding kan niet meer worden gewijzigd. Stuur een bericht.',
  },
  incident_closed: {
    status: 409,
    en: 'This incident is closed. A coordinator can reopen it.',
    nl: 'Dit incident is afgesloten. Een coördinator kan het heropenen.',
  },
  incident_is_draft: {
    status: 409,
    en: 'This is still a draft. Report it first.',
    nl: 'Dit is nog een concept. Meld het eerst.',
  },
  invalid_status: {
    status: 409,
    en: 'The incident cannot go to this status from where it is now.',
    nl: 'Het incident kan vanuit de huidige status niet naar deze status.',
  },
  actions_still_open_one: {
    status: 409,
    en: '{{count}} action still open',
    nl: 'Er staat nog {{count}} actie open',
  },
  actions_still_open_other: {
    status: 409,
    en: '{{count}} actions still open',
    nl: 'Er staan nog {{count}} acties open',
  },
  severity_missing: { status: 409, en: 'Severity is not set', nl: 'De ernst is nog niet ingevuld' },

  // Integrations
  invalid_url: {
    en: 'Enter a full web address that starts with https:// or http://.',
    nl: 'Vul een volledig webadres in dat begint met https:// of http://.',
  },
  private_address: {
    en: 'This address is on a private network. Whoever runs the server can allow it.',
    nl: 'Dit adres hoort bij een privénetwerk. Wie de server beheert, kan het toestaan.',
  },
  invalid_api_key: {
    status: 401,
    en: 'The API key is missing, unknown or revoked.',
    nl: 'De API-sleutel ontbreekt, is onbekend of is ingetrokken.',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This Idempotency-Key was already used for a different request.',
    nl: 'Deze Idempotency-Key is al gebruikt voor een ander verzoek.',
  },
  webhook_in_use: {
    status: 409,
    en: 'An automation rule calls this webhook. Delete that rule first.',
    nl: 'Een automatiseringsregel roept deze webhook aan. Verwijder eerst die regel.',
  },

  ...importProblems,

  // Requests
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

  // On the device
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
  storage_full: {
    en: 'Not saved: the storage on this device is full. Free some space and try again.',
    nl: 'Niet opgeslagen: de opslag van dit apparaat is vol. Maak ruimte vrij en probeer het opnieuw.',
  },
} satisfies Record<string, ProblemEntry>;
