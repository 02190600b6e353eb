/** A pale fill and the text or icon colour that reads on it. */
interface ToneColors {
  fill: string;
  text: string;
}

export interface LevelColors extends ToneColors {
  solid: string;
  onSolid: string;
}

const WHITE = '#FFFFFF';
const CHARCOAL = '#1F2937';

/** Colours that are the same in both schemes. */
const brandColors = {
  brand: '#2563EB',
  brandDeep: '#172E6E',
  onBrand: WHITE,
  emergency: '#DC2626',
  onEmergency: WHITE,
  scrim: 'rgba(16, 20, 27, 0.55)',
};

export const lightColors = {
  ...brandColors,
  background: '#FAF8F5',
  surface: WHITE,
  surfaceVariant: '#F3F4F6',
  text: CHARCOAL,
  secondaryText: '#646B78',
  divider: '#E5E7EB',
  outline: '#8B93A1',
  primary: '#2563EB',
  onPrimary: WHITE,
  primaryContainer: '#EFF6FF',
  primaryHalo: '#DBEAFE',
  error: '#B91C1C',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#10141B',
  surface: '#1B212C',
  surfaceVariant: '#252D3A',
  text: '#F3F4F6',
  secondaryText: '#A3ACBA',
  divider: '#2E3746',
  outline: '#6B7585',
  primary: '#7DB0FF',
  onPrimary: '#10141B',
  primaryContainer: '#1C2B47',
  primaryHalo: '#1C2B47',
  error: '#FCA5A5',
};

export const lightLevels = {
  low: { solid: '#15803D', onSolid: WHITE, fill: '#DCFCE7', text: '#166534' },
  moderate: { solid: '#FACC15', onSolid: CHARCOAL, fill: '#FEF9C3', text: '#854D0E' },
  medium: { solid: '#FB923C', onSolid: CHARCOAL, fill: '#FFEDD5', text: '#9A3412' },
  high: { solid: '#DC2626', onSolid: WHITE, fill: '#FEE2E2', text: '#B91C1C' },
  extreme: { solid: '#701A45', onSolid: WHITE, fill: '#F5DDE8', text: '#701A45' },
};

export type LevelPalette = typeof lightLevels;

export const darkLevels: LevelPalette = {
  low: { ...lightLevels.low, fill: '#14301F', text: '#86EFAC' },
  moderate: { ...lightLevels.moderate, fill: '#37300F', text: '#FDE047' },
  medium: { ...lightLevels.medium, fill: '#3D2612', text: '#FDBA74' },
  high: { ...lightLevels.high, fill: '#421A1A', text: '#FCA5A5' },
  extreme: { solid: '#A21C5F', onSolid: WHITE, fill: '#43152E', text: '#F9A8D4' },
};
