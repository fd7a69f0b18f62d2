import { defineText } from '@incident/core/text/define';

export const myAccountText = defineText('myAccount', {
  title: { en: 'Account', nl: 'Account' },
  saveName: { en: 'Save name', nl: 'Naam opslaan' },
  changePassword: { en: 'Change password', nl: 'Wachtwoord wijzigen' },
  currentPassword: { en: 'Current password', nl: 'Huidig wachtwoord' },
  newPassword: { en: 'New password', nl: 'Nieuw wachtwoord' },
  changed: {
    en: 'Password changed. Your other devices must sign in again.',
    nl: 'Wachtwoord gewijzigd. Op je andere apparaten moet je opnieuw inloggen.',
  },

  deleteAccount: { en: 'Delete account', nl: 'Account verwijderen' },
  deleteEffect: {
    en: 'Your name and e-mail address are erased. Your reports stay with the organisation, under "Former member". Your open actions will need a new owner.',
    nl: 'Je naam en e-mailadres worden gewist. Je meldingen blijven bij de organisatie, onder "Oud-gebruiker". Je open acties hebben dan een nieuwe actiehouder nodig.',
  },
  deleteQuestion: { en: 'Delete your account?', nl: 'Je account verwijderen?' },
  forGood: { en: 'This cannot be undone.', nl: 'Dit kun je niet ongedaan maken.' },
  unsent_one: {
    en: '1 item on this device has not been sent, and will be lost.',
    nl: '1 item op dit apparaat is nog niet verzonden en gaat verloren.',
  },
  unsent_other: {
    en: '{{count}} items on this device have not been sent, and will be lost.',
    nl: '{{count}} items op dit apparaat zijn nog niet verzonden en gaan verloren.',
  },
  deleteForGood: { en: 'Delete for good', nl: 'Definitief verwijderen' },
  deleted: { en: 'Your account is deleted', nl: 'Je account is verwijderd' },

  forgotTitle: { en: 'Reset your password', nl: 'Wachtwoord herstellen' },
  askLink: { en: 'Ask for a link', nl: 'Link aanvragen' },
  mailing: {
    en: 'If {{email}} has an account, a link is on its way. It works once, for one hour. No mail? Ask your admin for a link.',
    nl: 'Als {{email}} een account heeft, is er een link onderweg. Die werkt één keer, een uur lang. Geen mail? Vraag je beheerder om een link.',
  },
  noMail: {
    en: 'This server cannot send e-mail. Ask your admin for a reset link. If you are the only admin, ask whoever runs the server.',
    nl: 'Deze server kan geen e-mail versturen. Vraag je beheerder om een herstellink. Ben je de enige beheerder? Vraag het dan aan wie de server onderhoudt.',
  },
  backToSignIn: { en: 'Back to sign in', nl: 'Terug naar inloggen' },
  resetTitle: { en: 'Choose a new password', nl: 'Kies een nieuw wachtwoord' },
  savePassword: { en: 'Save password', nl: 'Wachtwoord opslaan' },
  wasReset: {
    en: 'Your password is changed. Sign in with it on each of your devices.',
    nl: 'Je wachtwoord is gewijzigd. Log er op al je apparaten mee in.',
  },
  carryOn: { en: 'Continue', nl: 'Verder' },

  resetPassword: { en: 'Reset password', nl: 'Wachtwoord herstellen' },
  resetLink: { en: 'Reset link', nl: 'Herstellink' },
  resetLinkEffect: {
    en: 'Whoever opens the link can choose a new password for {{name}}. Earlier links stop working.',
    nl: 'Wie de link opent, kan een nieuw wachtwoord kiezen voor {{name}}. Eerdere links werken dan niet meer.',
  },
  makeLink: { en: 'Make link', nl: 'Link maken' },
  passOn: {
    en: 'Give this link to {{name}} yourself. It works once, until {{until}}.',
    nl: 'Geef deze link zelf aan {{name}}. De link werkt één keer, tot {{until}}.',
  },
});
