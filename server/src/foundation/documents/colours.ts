/** For documents and for the pages that the server draws. */
export const colours = {
  title: '#07519C',
  navy: '#021C36',
  danger: '#B3191F',
  heading: '#0B2B45',
  body: '#1F2F44',
  muted: '#52627A',
  rule: '#C9D4E3',
  shade: '#EAF2FB',
  paper: '#FFFFFF',
  onNavy: '#D5E4F5',
};

/** As in the app: amber means waiting, red means act now. */
export const tones = {
  info: { fill: colours.shade, ink: colours.title },
  success: { fill: '#E1F4EA', ink: '#14663F' },
  warning: { fill: '#FFF2D9', ink: '#7A4A00' },
  danger: { fill: '#FDE7E7', ink: colours.danger },
};
export type Tone = keyof typeof tones;
