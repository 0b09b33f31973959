const tone = (text, fill) => ({ text, fill });

const shared = {
  onBrand: '#FFFFFF',
  brandOverlay: 'rgba(0, 0, 0, 0.18)',
  highlight: '#F97316',
  onHighlight: '#111827',
  scrim: 'rgba(0, 0, 0, 0.55)',
  dangerFill: '#B91C1C',
  dangerLip: '#7F1D1D',
  cardShadow: '0 5px 12px rgba(0, 0, 0, 0.1)',
  barShadow: '0 -4px 12px rgba(0, 0, 0, 0.1)',
};

export const PALETTES = {
  light: {
    ...shared,
    brand: '#0F766E',
    brandLip: '#0A524D',
    wash: '#E5F5EA',
    brandText: '#0F766E',
    brandShadow: '0 8px 14px rgba(15, 118, 110, 0.28)',
    tabBar: '#0F766E',
    activeTab: shared.brandOverlay,
    page: '#F5F2EE',
    inset: '#EDE9E3',
    card: '#FFFFFF',
    text: '#111827',
    muted: '#565E6C',
    divider: '#E5E7EB',
    outline: '#767F91',
    tones: {
      good: tone('#166534', '#D1FAE5'),
      caution: tone('#92400E', '#FEF3C7'),
      bad: tone('#B91C1C', '#FEE2E2'),
      progress: tone('#1D4ED8', '#DBEAFE'),
      moving: tone('#6D28D9', '#EDE9FE'),
      brand: tone('#0F766E', '#E5F5EA'),
      plain: tone('#565E6C', '#EDE9E3'),
    },
  },
  dark: {
    ...shared,
    brand: '#C2410C',
    brandLip: '#9A3412',
    wash: '#3D1505',
    brandText: '#FB923C',
    brandShadow: '0 8px 14px rgba(194, 65, 12, 0.28)',
    tabBar: '#1F1F1F',
    activeTab: '#C2410C',
    page: '#0A0A0A',
    inset: '#1F1F1F',
    card: '#161616',
    text: '#F5F5F5',
    muted: '#A3A3A3',
    divider: '#2A2A2A',
    outline: '#737373',
    tones: {
      good: tone('#86EFAC', '#052E16'),
      caution: tone('#FCD34D', '#451A03'),
      bad: tone('#FCA5A5', '#450A0A'),
      progress: tone('#93C5FD', '#172554'),
      moving: tone('#C4B5FD', '#2E1065'),
      brand: tone('#FB923C', '#3D1505'),
      plain: tone('#A3A3A3', '#1F1F1F'),
    },
  },
};

export const SPACE = { xs: 4, sm: 8, between: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { tile: 14, input: 16, button: 18, card: 24, band: 28, pill: 999 };
export const TOUCH = 44;

/** Each kind of text as `[size, weight]`. */
export const TYPE = {
  hero: [22, 700],
  title: [18, 700],
  section: [16, 700],
  button: [15, 600],
  strong: [14, 600],
  row: [14, 500],
  input: [14, 400],
  body: [13, 400],
  label: [12, 600],
  note: [12, 400],
};
