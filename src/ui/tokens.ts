/** The design's numbers. Every colour is a pure grey; a test checks that, and their contrast. */

export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  /** Tracks, highlights and pressed rows. */
  wash: string;
  border: string;
  /** The thick bottom edge of cards and buttons. */
  edge: string;
  /** Outlines and dots that carry meaning. */
  faint: string;
  soft: string;
  ink: string;
  solid: string;
  solidEdge: string;
  onSolid: string;
}

export const PALETTES: Record<Palette['scheme'], Palette> = {
  light: {
    scheme: 'light',
    page: '#f2f2f2',
    card: '#ffffff',
    wash: '#e6e6e6',
    border: '#dedede',
    edge: '#cbcbcb',
    faint: '#858585',
    soft: '#595959',
    ink: '#111111',
    solid: '#2b2b2b',
    solidEdge: '#000000',
    onSolid: '#ffffff',
  },
  dark: {
    scheme: 'dark',
    page: '#0e0e0e',
    card: '#1c1c1c',
    wash: '#333333',
    border: '#2e2e2e',
    edge: '#3a3a3a',
    faint: '#808080',
    soft: '#b0b0b0',
    ink: '#f5f5f5',
    solid: '#f0f0f0',
    solidEdge: '#989898',
    onSolid: '#111111',
  },
};

export const SCRIM = 'rgba(0, 0, 0, 0.6)';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { sm: 10, md: 16, lg: 20, xl: 28, round: 999 } as const;
export const motion = { quick: 120, calm: 380 } as const;
export const size = {
  border: 2,
  edge: 4,
  touch: 44,
  option: 64,
  column: 520,
  shortScreen: 700,
  tallScreen: 860,
} as const;
