// The design tokens of LOOK.md. The app config and the guide load this file outside React Native.

export const Color = {
  background: '#1B1B1B',
  card: '#282424',
  control: '#393535',
  text: '#F8F8F8',
  secondaryText: '#ADADAD',
  accent: '#FFB267',
  onAccent: '#211D1D',
  accentSurface: '#3B3024',
  selection: '#FFB26766',
  online: '#34C759',
  error: '#FF6B6B',
  errorSurface: '#3A2424',
  cold: '#66B2FF',
  inactive: '#857F7F',
  housing: '#5A5454',
  sidebar: '#211D1D',
  backdrop: '#000000B3',
  transparent: 'transparent',
};

export const FontFamily = {
  regular: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
};

export const FontSize = { title: 32, heading: 22, cardTitle: 17, body: 15, caption: 13, axis: 11 };

/** The limit of the system's text scaling, for text that can neither wrap nor scroll. */
export const MAX_FONT_SCALE = 1.3;

export const Gap = { tiny: 4, small: 8, medium: 12, large: 16, section: 24 };

export const Radius = { card: 24, control: 14, segment: 10, round: 999 };

export const Opacity = { hovered: 0.9, pressed: 0.65, disabled: 0.4, band: 0.14 };

export const Size = {
  touchTarget: 44,
  control: 52,
  icon: 20,
  sidebar: 92,
  listPane: 370,
  narrowListPane: 310,
  dialog: 420,
  form: 640,
  page: 1100,
};

/** The minimum window width of each layout. */
export const Breakpoint = {
  compact: 360,
  regular: 375,
  tablet: 600,
  twoPanes: 800,
  twoColumns: 1200,
};
