import { setImmediate as nextTurn } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { formatCnpj } from '../../domain/index.js';
import { chargePages } from './chargePages.js';
import { drawSummary } from './drawSummary.js';
import { FONTS } from './fonts.js';
import { COLORS, LEFT, PAGE, RIGHT, write, writeEndingAt } from './page.js';
import { wordingIn } from './wording.js';

/** The summary page, then the pages of `rows` if there are any. */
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
  Object.entries(FONTS).forEach(([name, font]) =>
    pdf.registerFont(name, font.bytes),
  );

  const pages = rows ? chargePages(pdf, { bill, rows, words }) : [];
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
  const written = [];
  for (const [index, drawPage] of pages.entries()) {
    drawPage();
    drawFooter(index + 2);
    // Reading joins a finished page's many small buffers into one.
    written.push(pdf.read());
    // Lets other requests be served meanwhile.
    await nextTurn();
  }
  pdf.end();
  return Buffer.concat([...written, ...(await pdf.toArray())]);
}
