import { defineText } from '@incident/core/text/define';

export const sessionText = defineText('session', {
  lapsedTitle: { en: 'Your sign-in has ended', nl: 'Je bent niet meer ingelogd' },
  lapsedIdle: { en: 'Sign in again as {{email}}.', nl: 'Log opnieuw in als {{email}}.' },
  lapsedWaiting_one: {
    en: '{{count}} item is waiting on this device. Sign in as {{email}} to send it.',
    nl: 'Er wacht {{count}} item op dit apparaat. Log in als {{email}} om het te verzenden.',
  },
  lapsedWaiting_other: {
    en: '{{count}} items are waiting on this device. Sign in as {{email}} to send them.',
    nl: 'Er wachten {{count}} items op dit apparaat. Log in als {{email}} om ze te verzenden.',
  },
  reportNow: { en: 'Report now, sign in later', nl: 'Nu melden, later inloggen' },
  unsignedTitle_one: {
    en: '{{count}} report is saved on this device',
    nl: '{{count}} melding staat op dit apparaat',
  },
  unsignedTitle_other: {
    en: '{{count}} reports are saved on this device',
    nl: '{{count}} meldingen staan op dit apparaat',
  },
  unsignedText_one: {
    en: 'Nobody has received it yet. Sign in to send it under your own name.',
    nl: 'Nog niemand heeft deze ontvangen. Log in om de melding op je eigen naam te verzenden.',
  },
  unsignedText_other: {
    en: 'Nobody has received them yet. Sign in to send yours under your own name.',
    nl: 'Nog niemand heeft ze ontvangen. Log in om die van jou op je eigen naam te verzenden.',
  },
  keptForSignIn: {
    en: 'Not sent. You can finish it after signing in.',
    nl: 'Niet verzonden. Je kunt het afmaken na het inloggen.',
  },

  yoursTitle_one: { en: 'Is this your report?', nl: 'Is dit jouw melding?' },
  yoursTitle_other: { en: 'Are these your reports?', nl: 'Zijn dit jouw meldingen?' },
  yoursText_one: {
    en: 'It was written on this device while nobody was signed in, and has not been sent. If it is yours, it gets your name: {{name}}. If not, it waits for its writer.',
    nl: 'Deze is op dit apparaat geschreven toen niemand was ingelogd, en is niet verzonden. Is hij van jou, dan komt hij op jouw naam: {{name}}. Zo niet, dan wacht hij op de schrijver.',
  },
  yoursText_other: {
    en: 'They were written on this device while nobody was signed in, and have not been sent. Yours get your name: {{name}}. The others wait for their writers.',
    nl: 'Ze zijn op dit apparaat geschreven toen niemand was ingelogd, en zijn niet verzonden. Die van jou komen op jouw naam: {{name}}. De andere wachten op hun schrijver.',
  },
  notFinished: { en: 'Not finished', nl: 'Niet afgemaakt' },
  claimAndSend: { en: 'Mine, send it', nl: 'Van mij, verzenden' },
  claim: { en: 'Mine, keep it', nl: 'Van mij, bewaren' },
  claimed: { en: 'In your name', nl: 'Op jouw naam' },
  notMine: { en: 'Not mine', nl: 'Niet van mij' },
  restNotMine: { en: 'The rest is not mine', nl: 'De rest is niet van mij' },

  signOutTitle_one: { en: '{{count}} item has not been sent', nl: '{{count}} item is nog niet verzonden' },
  signOutTitle_other: {
    en: '{{count}} items have not been sent',
    nl: '{{count}} items zijn nog niet verzonden',
  },
  signOutText: {
    en: 'Unsent work stays on this device, hidden from others, and is sent only when you sign in here again.',
    nl: 'Niet-verzonden werk blijft op dit apparaat, onzichtbaar voor anderen, en wordt pas verzonden als je hier weer inlogt.',
  },
  unfinishedTitle_one: { en: 'You have an unfinished report', nl: 'Je hebt een melding niet afgemaakt' },
  unfinishedTitle_other: {
    en: 'You have {{count}} unfinished reports',
    nl: 'Je hebt {{count}} meldingen niet afgemaakt',
  },
  unfinishedText: {
    en: 'Nobody receives an unfinished report. It stays on this device, hidden from others, until you sign in here again and finish it.',
    nl: 'Een onafgemaakte melding komt bij niemand aan. Hij blijft op dit apparaat, onzichtbaar voor anderen, tot je hier weer inlogt en hem afmaakt.',
  },
  signOutAnyway: { en: 'Sign out anyway', nl: 'Toch uitloggen' },
  staySignedIn: { en: 'Stay signed in', nl: 'Ingelogd blijven' },
});
