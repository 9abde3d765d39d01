import {
  amountToPay,
  balanceOf,
  barcodeFromTypedLine,
  billStatus,
  formatCnpj,
  formatMoney,
  formatTypedLine,
  saoPauloDay,
  sumCents,
} from '../../domain/index.js';
import { drawBarcode } from './drawBarcode.js';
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

const FIGURE_HEIGHT = 26;

function drawBanner(pdf, { bill, words }) {
  pdf.rect(0, 0, PAGE.width, 96).fill(COLORS.primary);
  [12, 20, 28].forEach((height, index) =>
    pdf.roundedRect(LEFT + index * 10, 62 - height, 7, height, 3.5),
  );
  pdf.fill('white').font('strong').fontSize(22);
  write(pdf, 'Alinha', LEFT + 36, 34);
  writeEndingAt(pdf.fontSize(12), words.title, RIGHT, 32);
  writeEndingAt(
    pdf.font('regular'),
    words.month(bill.referenceMonth),
    RIGHT,
    49,
  );
}

function drawFigures(pdf, { bill, words }, top) {
  const figures = [
    [
      words.period,
      `${words.day(bill.periodStart)} ${words.to} ${words.day(bill.periodEnd)}`,
    ],
    [words.dueDate, words.day(bill.dueDate)],
    [words.total, formatMoney(bill.amountCents)],
  ];
  if (bill.payments.length > 0) {
    figures.push(
      [words.received, formatMoney(sumCents(bill.payments))],
      [words.balance, formatMoney(balanceOf(bill))],
    );
  }
  const height = figures.length * FIGURE_HEIGHT + 22;
  pdf
    .roundedRect(LEFT, top, WIDTH, height, 12)
    .fill(COLORS.tint)
    .fillColor(COLORS.text)
    .fontSize(12);
  figures.forEach(([label, value], index) => {
    const y = top + 15 + index * FIGURE_HEIGHT;
    write(pdf.font('regular'), label, LEFT + 18, y);
    writeEndingAt(pdf.font('strong'), value, RIGHT - 18, y);
  });
  return top + height;
}

function drawPayment(pdf, { bill, words }, top) {
  const amount = amountToPay(bill);
  pdf.font('strong').fontSize(12);
  if (amount === null) {
    const sentence = bill.paidAt
      ? words.paidOn(words.day(saoPauloDay(bill.paidAt)))
      : words.nothingOwed;
    write(pdf.fillColor(COLORS.paid), sentence, LEFT, top);
    return;
  }
  write(pdf, words.pay(formatMoney(amount)), LEFT, top);
  write(pdf.font('regular'), formatTypedLine(bill.barcode), LEFT, top + 22);
  drawBarcode(pdf, barcodeFromTypedLine(bill.barcode), LEFT, top + 56);
}

/** The first page, which is the whole of the simple form. */
export function drawSummary(pdf, content) {
  const { bill, company, words, now } = content;
  const status = billStatus(bill, now);
  drawBanner(pdf, content);

  pdf
    .font('strong')
    .fontSize(16)
    .fillColor(COLORS[status] ?? COLORS.primary);
  writeEndingAt(pdf, words[status], RIGHT, 128);
  pdf
    .fillColor(COLORS.text)
    .text(plain(company.name), LEFT, 128, { width: WIDTH - 110 });
  pdf
    .font('regular')
    .fontSize(11)
    .fillColor(COLORS.muted)
    .text(`CNPJ ${formatCnpj(company.cnpj)}`);

  drawPayment(pdf, content, drawFigures(pdf, content, pdf.y + 20) + 32);
}
