import { defineText } from '@incident/core/text/define';

export const twoFactorText = defineText('twoFactor', {
  title: { en: 'Two-factor sign-in', nl: 'Tweestapsverificatie' },
  code: { en: 'Code', nl: 'Code' },
  codeHint: {
    en: 'The 6 digits in your authenticator app.',
    nl: 'De 6 cijfers in je authenticator-app.',
  },
  recoveryCode: { en: 'Recovery code', nl: 'Herstelcode' },
  recoveryHint: {
    en: 'One of the codes that you saved. None left? Ask your admin.',
    nl: 'Een van de codes die je hebt bewaard. Geen meer over? Vraag het je beheerder.',
  },
  useRecovery: { en: 'Use a recovery code', nl: 'Herstelcode gebruiken' },
  useApp: { en: 'Use the authenticator app', nl: 'Authenticator-app gebruiken' },

  purpose: {
    en: 'Sign in with a code from an authenticator app as well as your password.',
    nl: 'Log in met je wachtwoord én een code uit een authenticator-app.',
  },
  isOn: {
    en: 'On. Signing in takes a code from your authenticator app.',
    nl: 'Staat aan. Inloggen vraagt een code uit je authenticator-app.',
  },
  setUp: { en: 'Set up', nl: 'Instellen' },
  replace: { en: 'New phone or recovery codes', nl: 'Nieuwe telefoon of herstelcodes' },
  turnOn: { en: 'Turn on', nl: 'Aanzetten' },
  turnOff: { en: 'Turn off', nl: 'Uitzetten' },
  carryOn: { en: 'Continue', nl: 'Verder' },
  proveIt: { en: 'First confirm that it is you.', nl: 'Bevestig eerst dat jij het bent.' },
  scan: {
    en: 'Scan this with an authenticator app, or type the key into it.',
    nl: 'Scan dit met een authenticator-app, of typ de sleutel erin over.',
  },
  qr: { en: 'QR code for the authenticator app', nl: 'QR-code voor de authenticator-app' },
  copyKey: { en: 'Copy key', nl: 'Sleutel kopiëren' },
  othersEnd: {
    en: 'Once it is set up, your other devices must sign in again.',
    nl: 'Na het instellen moet je op je andere apparaten opnieuw inloggen.',
  },
  saveCodes: { en: 'Save your recovery codes', nl: 'Bewaar je herstelcodes' },
  codesPurpose: {
    en: 'Each signs you in once without your phone. They are shown only now, and earlier ones no longer work.',
    nl: 'Met elke code log je één keer in zonder je telefoon. Je ziet ze alleen nu, en eerdere codes werken niet meer.',
  },
  copyCodes: { en: 'Copy codes', nl: 'Codes kopiëren' },
  saved: { en: 'I have saved them', nl: 'Ik heb ze bewaard' },

  awaited: { en: 'Set up two-factor sign-in', nl: 'Stel tweestapsverificatie in' },
  awaitedEffect: {
    en: 'Your organisation requires it for your role. Until then you can report, and see what a reporter sees.',
    nl: 'Je organisatie vereist dit voor jouw rol. Tot die tijd kun je melden, en zie je wat een melder ziet.',
  },
  require: { en: 'Require it for injury data', nl: 'Verplicht voor letselgegevens' },
  requireHint: {
    en: "Coordinators and admins have a reporter's rights until they set it up.",
    nl: 'Coördinatoren en beheerders hebben de rechten van een melder totdat ze het instellen.',
  },
  lacking: { en: 'Not set up yet: {{names}}', nl: 'Nog niet ingesteld: {{names}}' },
  has: { en: 'Two-factor on', nl: 'Tweestapsverificatie aan' },
  awaits: { en: 'Must set up two-factor', nl: 'Moet tweestapsverificatie instellen' },
  clear: { en: 'Clear two-factor', nl: 'Tweestapsverificatie wissen' },
  clearShort: { en: 'Clear', nl: 'Wissen' },
  clearQuestion: {
    en: 'Clear two-factor sign-in for {{name}}?',
    nl: 'Tweestapsverificatie van {{name}} wissen?',
  },
  clearEffect: {
    en: 'Make sure that they asked for it themselves. They are signed out everywhere, sign in with their password, and can set it up again.',
    nl: 'Ga na of diegene er zelf om vroeg. Die wordt overal uitgelogd, logt in met het wachtwoord en kan het opnieuw instellen.',
  },
});
