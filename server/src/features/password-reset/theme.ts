/** The app's colours, for the reset page and the e-mails. */
export const LIGHT_COLORS = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  text: '#1F2937',
  secondaryText: '#646B78',
  outline: '#8B93A1',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  error: '#B91C1C',
  success: '#166534',
  successContainer: '#DCFCE7',
  warning: '#9A3412',
  warningContainer: '#FFEDD5',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#10141B',
  surface: '#1B212C',
  text: '#F3F4F6',
  secondaryText: '#A3ACBA',
  outline: '#6B7585',
  primary: '#7DB0FF',
  onPrimary: '#10141B',
  error: '#FCA5A5',
  success: '#86EFAC',
  successContainer: '#14301F',
  warning: '#FDBA74',
  warningContainer: '#3D2612',
};

export const BODY_FONTS = "'Plus Jakarta Sans', system-ui, 'Segoe UI', Roboto, Arial, sans-serif";
export const TITLE_FONTS = `Jost, 'Avenir Next', ${BODY_FONTS}`;
