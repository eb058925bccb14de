export const RADIUS = { control: 8, row: 10, card: 12, banner: 14, pill: 999 };

export const SPACING = {
  page: 16,
  card: 14,
  betweenCards: 10,
  betweenFields: 16,
  inline: 8,
  tight: 4,
};

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;

/** Keeps content in a centred column on a tablet or a desktop. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' };

export const RAISED = { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.14)' };

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  title: { fontSize: 26, fontWeight: '800' },
  section: { fontSize: 18, fontWeight: '800' },
  cardTitle: { fontSize: 16, fontWeight: '700' },
  field: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, fontWeight: '700' },
  figure: { fontSize: 24, fontWeight: '800', ...TABULAR_DIGITS },
  amount: { fontSize: 15, fontWeight: '700', ...TABULAR_DIGITS },
};
