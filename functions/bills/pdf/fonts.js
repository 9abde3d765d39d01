import { readFileSync } from 'node:fs';

const load = name => ({
  name,
  bytes: readFileSync(new URL(`fonts/${name}.ttf`, import.meta.url)),
});

// pdfkit's standard fonts drop whatever is outside Latin-1.
export const FONTS = {
  regular: load('Poppins-Regular'),
  strong: load('Poppins-SemiBold'),
};

/** In thousandths of the font size. */
export const POPPINS_METRICS = {
  Ascent: 1050,
  Descent: -350,
  CapHeight: 700,
  FontBBox: [-600, -600, 2600, 1100],
  ItalicAngle: 0,
  StemV: 0,
};
