import { MM } from './page.js';

// Interleaved 2 of 5: the five widths of each digit, a wide one being three narrow ones.
const WIDTHS = [
  '11331',
  '31113',
  '13113',
  '33111',
  '11313',
  '31311',
  '13311',
  '11133',
  '31131',
  '13131',
];
const START = '1111';
const STOP = '311';

/** At the banks' size of 103 × 13 mm. The caller leaves 5 mm clear on each side. */
export function drawBarcode(pdf, digits, x, y) {
  const interleaved = digits.replace(/(\d)(\d)/g, (_, bars, spaces) =>
    [...WIDTHS[bars]]
      .map((width, index) => width + WIDTHS[spaces][index])
      .join(''),
  );
  const widths = [...(START + interleaved + STOP)].map(Number);
  const unit = (103 * MM) / widths.reduce((sum, width) => sum + width);

  let offset = 0;
  widths.forEach((width, index) => {
    if (index % 2 === 0) {
      pdf.rect(x + offset * unit, y, width * unit, 13 * MM);
    }
    offset += width;
  });
  pdf.fill('black');
}
