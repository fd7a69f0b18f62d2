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
  common_password: {
    en: 'Many people use this password, so it is easy to guess. Choose another, such as a few words.',
    nl: 'Dit wachtwoord wordt veel gebruikt en is dus makkelijk te raden. Kies een ander, zoals een paar woorden.',
  },
  code_required: {
    status: 401,
    en: 'Enter the code from your authenticator app, or a recovery code.',
    nl: 'Vul de code uit je authenticator-app in, of een herstelcode.',
  },
  wrong_code: {
    status: 401,
    en: 'This code is wrong, or has been used. Try the next one.',
    nl: 'Deze code klopt niet of is al gebruikt. Probeer de volgende.',
  },
  two_factor_required: {
    status: 403,
    en: 'Your organisation requires two-factor sign-in for this. Set it up under Account in Settings.',
    nl: 'Je organisatie vereist hiervoor tweestapsverificatie. Stel die in onder Account bij Instellingen.',
  },
  two_factor_stays: {
    status: 409,
    en: 'Your organisation requires two-factor sign-in for your role, so it stays on.',
    nl: 'Je organisatie vereist tweestapsverificatie voor jouw rol, dus die blijft aan.',
  },
  two_factor_yourself_first: {
    status: 409,
    en: 'Set up two-factor sign-in for yourself first, under Account in Settings.',
    nl: 'Stel eerst zelf tweestapsverificatie in, onder Account bij Instellingen.',
  },
  sites_need_supervisor: { en: 'Only a supervisor has sites.', nl: 'Alleen een uitvoerder heeft locaties.' },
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
