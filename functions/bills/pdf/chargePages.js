import { formatMoney } from '../../domain/index.js';
import { createCellWriter } from './createCellWriter.js';
import { COLORS, LEFT, RIGHT, WIDTH, write, writeEndingAt } from './page.js';
import { FONT_SIZE, paginate, TEXT_WIDTH } from './paginate.js';

const INSET = 8;

function drawPage(pdf, cells, rows, words) {
  pdf.font('strong').fontSize(12).fillColor(COLORS.primary);
  write(pdf, words.charges, LEFT + INSET, 48);
  writeEndingAt(pdf, words.amount, RIGHT - INSET, 48);

  rows
    .filter(row => row.isHeading)
    .forEach(({ y, height }) => pdf.rect(LEFT, y + 2, WIDTH, height - 4));
  pdf.fill(COLORS.tint).fillColor(COLORS.text).fontSize(FONT_SIZE);

  for (const { text, font, isHeading, amountCents, wraps, y } of rows) {
    const top = isHeading ? y + 4 : y;
    if (wraps) {
      pdf.font(font).text(text, LEFT + INSET, top, { width: TEXT_WIDTH });
    } else {
      cells.write(font, text, LEFT + INSET, top);
    }
    if (amountCents !== undefined) {
      const amount = formatMoney(amountCents);
      cells.write(
        font,
        amount,
        RIGHT - INSET - cells.widthOf(font, amount),
        top,
      );
    }
  }
}

/** For each page of charges, a function that draws it. They must be called in order. */
export function chargePages(pdf, content) {
  const cells = createCellWriter(pdf, FONT_SIZE);
  // Laid out twice, first only to count them, so that no page is held in memory.
  const pages = paginate(pdf, cells, content);
  const drawNext = () =>
    drawPage(pdf.addPage(), cells, pages.next().value, content.words);
  return Array.from(paginate(pdf, cells, content), () => drawNext);
}
