export const MM = 72 / 25.4;
export const PAGE = { width: 210 * MM, height: 297 * MM };
export const LEFT = 48;
export const RIGHT = PAGE.width - LEFT;
export const WIDTH = RIGHT - LEFT;

export const COLORS = {
  primary: '#17669B',
  tint: '#E3F1FA',
  text: '#1F2933',
  muted: '#55606B',
  paid: '#146C36',
  overdue: '#B42318',
};

/** One unwrapped line, which spares pdfkit its line breaker. */
export const write = (pdf, text, x, y) =>
  pdf.text(text, x, y, { lineBreak: false });

export const writeEndingAt = (pdf, text, x, y) =>
  write(pdf, text, x - pdf.widthOfString(text), y);

/** The carrier's text on one line, with accents composed as the font needs them. */
export const plain = text =>
  text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
