// In core, because the server's documents draw the same charts as the app. The app's theme passes these on.

export const categoryColors = {
  safety: '#07519C',
  health: '#B4509A',
  environment: '#1E8A5A',
  equipment_damage: '#D98400',
  property_damage: '#6B7A90',
} as const;

export const severityColors = {
  minor: '#1E8A5A',
  moderate: '#D98400',
  serious: '#C62828',
  fatal: '#4A0D12',
} as const;

export const riskColors = { low: '#C8EBD8', medium: '#FCE2AE', high: '#F6B8B8' } as const;

/** Every colour that a drawing can use. */
export const inks = {
  ...categoryColors,
  ...severityColors,
  ...riskColors,
  primary: categoryColors.safety,
  alarm: severityColors.serious,
  faint: '#A9BAD1',
  band: '#E3EFFB',
  grid: '#DCE5F0',
  heading: '#0B2B45',
  muted: '#52627A',
  paper: '#FFFFFF',
} as const;
export type Ink = keyof typeof inks;
