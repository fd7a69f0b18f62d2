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
};
