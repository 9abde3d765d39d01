export const spacing = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radius = {
  chip: 6,
  control: 12,
  row: 16,
  card: 20,
  sheet: 24,
  pill: 999,
};

export const shadow = { boxShadow: '0 4px 12px rgba(31, 41, 51, 0.08)' };

export const TOUCH_TARGET = 44;
