const SHARED_COLORS = {
  primary: '#B12020',
  onPrimary: '#FFFFFF',
  /** Fills behind `onPrimary` content, such as swipe actions and controls over a page. */
  solidBlue: '#003F89',
  solidGreen: '#16703F',
  solidAmber: '#8A5600',
  solidGrey: '#303030',
  /** A fax page is black on white in both appearances. */
  paper: '#FFFFFF',
  ink: '#111111',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#000000',
  surface: '#1A1A1A',
  surfaceRaised: '#303030',
  surfaceSelected: '#0B2530',
  border: '#303030',
  text: '#FFFFFF',
  textSecondary: '#DCDCDC',
  textMuted: '#A3A3A3',
  heading: '#E5483F',
  accent: '#62D0F5',
  onAccent: '#000000',
  success: '#5FD39A',
  warning: '#F5B94A',
  danger: '#FF8178',
  switchTrack: '#3D3D3D',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export type ColorName = keyof typeof DARK_COLORS;

export const LIGHT_COLORS: Record<ColorName, string> = {
  ...SHARED_COLORS,
  background: '#F6F4F1',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E6E1',
  surfaceSelected: '#E3EDF9',
  border: '#DCDCDC',
  text: '#111111',
  textSecondary: '#303030',
  textMuted: '#626262',
  heading: '#B12020',
  accent: '#003F89',
  onAccent: '#FFFFFF',
  success: '#16703F',
  warning: '#8A5600',
  danger: '#B12020',
  switchTrack: '#949494',
  backdrop: 'rgba(17, 17, 17, 0.45)',
};
