import type { ProblemEntry } from './entry';

export const accountProblems = {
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
} satisfies Record<string, ProblemEntry>;
