import { formatMoney, formatPhone } from '../../domain/index.js';
import {
  COLORS,
  LEFT,
  PAGE,
  plain,
  RIGHT,
  WIDTH,
  write,
  writeEndingAt,
} from './page.js';

const FONT_SIZE = 9;
const TOP = 76;
const BOTTOM = PAGE.height - 56;
const ROW_HEIGHT = 15;
const HEADING_HEIGHT = 21;
const INSET = 8;
const TEXT_WIDTH = WIDTH - 110;
// Even in the font's widest letter, text this short fits one line and need not be measured.
const ALWAYS_FITS = 40;

const titleOf = ({ line }, words) =>
  line
    ? [formatPhone(line.msisdn), plain(line.holderLabel)]
        .filter(Boolean)
        .join(' · ')
    : words.account;

function measured(pdf, text, { isHeading, amountCents }) {
  pdf.font(isHeading ? 'strong' : 'regular');
  const wraps =
    text.length > ALWAYS_FITS && pdf.widthOfString(text) > TEXT_WIDTH;
  const extra = wraps
    ? pdf.heightOfString(text, { width: TEXT_WIDTH }) -
      pdf.currentLineHeight(true)
    : 0;
  return {
    text,
    isHeading,
    amountCents,
    wraps,
    height: (isHeading ? HEADING_HEIGHT : ROW_HEIGHT) + extra,
  };
}

/** Lays the rows out first, so that pages are numbered without being held in memory. */
export function paginate(pdf, { bill, rows, words }) {
  const pages = [];
  let y = BOTTOM;
  let title;
  const place = row => {
    pages.at(-1).push(row);
    y += row.height;
  };
  function add(row) {
    // A heading keeps its first charge with it.
    if (y + row.height + (row.isHeading ? ROW_HEIGHT : 0) > BOTTOM) {
      pages.push([]);
      y = TOP;
      if (!row.isHeading) {
        place(
          measured(pdf, `${title} (${words.continued})`, { isHeading: true }),
        );
      }
    }
    place(row);
  }

  pdf.fontSize(FONT_SIZE);
  for (const row of rows) {
    title = row.isHeading ? titleOf(row, words) : title;
    add(measured(pdf, row.isHeading ? title : plain(row.description), row));
  }
  if (rows.length > 0) {
    add(
      measured(pdf, words.total, {
        isHeading: true,
        amountCents: bill.amountCents,
      }),
    );
  }
  return pages;
}

export function drawChargePage(pdf, rows, words) {
  pdf.font('strong').fontSize(12).fillColor(COLORS.primary);
  write(pdf, words.charges, LEFT + INSET, 48);
  writeEndingAt(pdf, words.amount, RIGHT - INSET, 48);

  let y = TOP;
  pdf.fontSize(FONT_SIZE);
  for (const { text, isHeading, amountCents, wraps, height } of rows) {
    if (isHeading) {
      pdf
        .rect(LEFT, y + 2, WIDTH, height - 4)
        .fill(COLORS.tint)
        .fillColor(COLORS.text);
    }
    const top = isHeading ? y + 4 : y;
    pdf.font(isHeading ? 'strong' : 'regular');
    pdf.text(
      text,
      LEFT + INSET,
      top,
      wraps ? { width: TEXT_WIDTH } : { lineBreak: false },
    );
    if (amountCents !== undefined) {
      writeEndingAt(pdf, formatMoney(amountCents), RIGHT - INSET, top);
    }
    y += height;
  }
}
