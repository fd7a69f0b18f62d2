import { defineText } from '@incident/core/text/define';

export const accountText = defineText('account', {
  tagline: {
    en: 'Report in a minute, even without signal.',
    nl: 'In een minuut gemeld, ook zonder bereik.',
  },
  signIn: { en: 'Sign in', nl: 'Inloggen' },
  register: { en: 'Create account', nl: 'Account maken' },
  noAccount: { en: 'New here?', nl: 'Nieuw hier?' },
  hasAccount: { en: 'Have an account?', nl: 'Al een account?' },
  name: { en: 'Your name', nl: 'Je naam' },
  email: { en: 'E-mail', nl: 'E-mail' },
  password: { en: 'Password', nl: 'Wachtwoord' },
  passwordHint: { en: 'At least {{min}} characters.', nl: 'Minstens {{min}} tekens.' },
  forgot: { en: 'Forgot your password?', nl: 'Wachtwoord vergeten?' },
  way: { en: 'How do you start?', nl: 'Hoe begin je?' },
  join: { en: 'I have a code', nl: 'Ik heb een code' },
  found: { en: 'New organisation', nl: 'Nieuwe organisatie' },
  inviteCode: { en: 'Invite code', nl: 'Uitnodigingscode' },
  inviteCodeHint: {
    en: 'Your admin has one. You can paste the link too.',
    nl: 'Die krijg je van je beheerder. Je kunt ook de link plakken.',
  },
  organisation: { en: 'Organisation name', nl: 'Naam van de organisatie' },
  organisationHint: { en: 'You will be its admin.', nl: 'Jij wordt de beheerder.' },
  industry: { en: 'Industry', nl: 'Branche' },
  server: { en: 'Server address', nl: 'Serveradres' },
  serverHint: { en: 'An invite link fills this in.', nl: 'Een uitnodigingslink vult dit in.' },
  openInApp: { en: 'Open in the installed app', nl: 'Openen in de geïnstalleerde app' },
});
