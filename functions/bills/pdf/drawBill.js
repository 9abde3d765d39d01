import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import { formatCnpj } from '../../domain/index.js';
import { drawChargePage, paginate } from './chargePages.js';
import { drawSummary } from './drawSummary.js';
import { COLORS, LEFT, PAGE, RIGHT, write, writeEndingAt } from './page.js';
import { wordingIn } from './wording.js';

// pdfkit's standard fonts drop whatever is outside Latin-1.
const fontFile = weight =>
  fileURLToPath(new URL(`fonts/Poppins-${weight}.ttf`, import.meta.url));

/** The summary page, then the pages of `rows`. */
export async function drawBill({ bill, company, rows, language, now }) {
  const words = wordingIn(language);
  const month = words.month(bill.referenceMonth);
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    lang: language,
    info: { Title: `${words.title}, ${month}`, Author: 'Alinha' },
  });
  pdf
    .registerFont('regular', fontFile('Regular'))
    .registerFont('strong', fontFile('SemiBold'));
  const bytes = buffer(pdf);

  const pages = paginate(pdf, { bill, rows, words });
  function drawFooter(number) {
    pdf.font('regular').fontSize(8).fillColor(COLORS.muted);
    write(
      pdf,
      `CNPJ ${formatCnpj(company.cnpj)} · ${month}`,
      LEFT,
      PAGE.height - 40,
    );
    writeEndingAt(
      pdf,
      words.page(number, pages.length + 1),
      RIGHT,
      PAGE.height - 40,
    );
  }

  drawSummary(pdf, { bill, company, words, now });
  drawFooter(1);
  for (const [index, page] of pages.entries()) {
    drawChargePage(pdf.addPage(), page, words);
    drawFooter(index + 2);
    // Lets finished pages leave memory, and other requests be served.
    await nextTurn();
  }
  pdf.end();
  return bytes;
}
