import { defineText } from '@incident/core/text/define';

export const sharingText = defineText('sharing', {
  validity: {
    en: 'Read-only summary of {{from}}. This link works until {{until}}.',
    nl: 'Samenvatting van {{from}}, alleen om te lezen. Deze link werkt tot {{until}}.',
  },
  goneTitle: { en: 'This link no longer works', nl: 'Deze link werkt niet meer' },
  goneText: {
    en: 'It has expired or was withdrawn. Ask the sender for a new one.',
    nl: 'De link is verlopen of ingetrokken. Vraag de afzender om een nieuwe.',
  },
  mailSubject: {
    en: '{{sender}} shared incident #{{number}} with you',
    nl: '{{sender}} heeft incident #{{number}} met je gedeeld',
  },
  mailBody: {
    en: '{{subject}}.\n\nRead the summary here:\n{{url}}\n\nThe link works until {{until}}.',
    nl: '{{subject}}.\n\nLees hier de samenvatting:\n{{url}}\n\nDe link werkt tot {{until}}.',
  },
});
