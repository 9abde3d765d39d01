import { FONTS, POPPINS_METRICS } from './fonts.js';
import { write } from './page.js';

const LATIN_1 = /^[\x20-\x7e\xa0-\xff]*$/;
const NON_SYMBOLIC = 32;

function embedAsLatin1(pdf, font) {
  const { name, bytes } = FONTS[font];
  pdf.font(font).fontSize(1000);
  const widths = Array.from({ length: 256 }, (_, code) =>
    pdf.widthOfString(String.fromCharCode(code)),
  );

  const file = pdf.ref({ Length1: bytes.length });
  const descriptor = pdf.ref({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: NON_SYMBOLIC,
    ...POPPINS_METRICS,
    FontFile2: file,
  });
  const ref = pdf.ref({
    Type: 'Font',
    Subtype: 'TrueType',
    BaseFont: name,
    Encoding: 'WinAnsiEncoding',
    FirstChar: 0,
    LastChar: 255,
    Widths: widths,
    FontDescriptor: descriptor,
  });
  file.end(bytes);
  descriptor.end();
  ref.end();
  return { ref, widths };
}

/**
 * Writes the cells of a long table. pdfkit shapes and caches every distinct word,
 * which for a large bill's numbers costs most of the time and memory. Latin-1 text
 * needs no shaping, so it goes straight into the page, as hex, which cannot be read as an operator.
 */
export function createCellWriter(pdf, size) {
  const embedded = {
    regular: embedAsLatin1(pdf, 'regular'),
    strong: embedAsLatin1(pdf, 'strong'),
  };

  function widthOf(font, text) {
    if (!LATIN_1.test(text)) {
      return pdf.font(font).fontSize(size).widthOfString(text);
    }
    let thousandths = 0;
    for (let index = 0; index < text.length; index++) {
      thousandths += embedded[font].widths[text.charCodeAt(index)];
    }
    return (thousandths * size) / 1000;
  }

  function writeCell(font, text, x, top) {
    if (!LATIN_1.test(text)) {
      write(pdf.font(font).fontSize(size), text, x, top);
      return;
    }
    const baseline = top + (POPPINS_METRICS.Ascent * size) / 1000;
    pdf.page.fonts[font] = embedded[font].ref;
    pdf.addContent(
      `BT /${font} ${size} Tf 1 0 0 -1 ${x.toFixed(2)} ${baseline.toFixed(
        2,
      )} Tm <${Buffer.from(text, 'latin1').toString('hex')}> Tj ET`,
    );
  }

  return { widthOf, write: writeCell };
}
