import { formatPhone } from '../../domain/index.js';
import { PAGE, plain, WIDTH } from './page.js';

export const FONT_SIZE = 9;
export const TEXT_WIDTH = WIDTH - 110;

const TOP = 76;
const BOTTOM = PAGE.height - 56;
const ROW_HEIGHT = 15;
const HEADING_HEIGHT = 21;

const titleOf = ({ line }, words) =>
  line
    ? [formatPhone(line.msisdn), plain(line.holderLabel)]
        .filter(Boolean)
        .join(' · ')
    : words.account;

/** Yields each page as its placed rows. */
export function* paginate(pdf, cells, { bill, rows, words }) {
  const pages = [];
  let y = BOTTOM;
  let title;

  function add(text, { isHeading, amountCents }) {
    const font = isHeading ? 'strong' : 'regular';
    const wraps = cells.widthOf(font, text) > TEXT_WIDTH;
    const extra = wraps
      ? pdf
          .font(font)
          .fontSize(FONT_SIZE)
          .heightOfString(text, { width: TEXT_WIDTH }) -
        pdf.currentLineHeight(true)
      : 0;
    const height = (isHeading ? HEADING_HEIGHT : ROW_HEIGHT) + extra;

    // A heading keeps its first charge with it.
    if (y + height + (isHeading ? ROW_HEIGHT : 0) > BOTTOM) {
      pages.push([]);
      y = TOP;
      if (!isHeading) {
        add(`${title} (${words.continued})`, { isHeading: true });
      }
    }
    pages.at(-1).push({ text, font, isHeading, amountCents, wraps, y, height });
    y += height;
  }

  for (const row of rows) {
    title = row.isHeading ? titleOf(row, words) : title;
    add(row.isHeading ? title : plain(row.description), row);
    if (pages.length > 1) {
      yield pages.shift();
    }
  }
  add(words.total, { isHeading: true, amountCents: bill.amountCents });
  yield* pages;
}
