/** The words and amounts in front that are split over two lines, or cut at a side of the screen. */
export const findBrokenWords = page =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const range = document.createRange();
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (text.parentElement.closest('[aria-hidden=true], [role=radiogroup]')) {
        continue;
      }
      for (const { 0: word, index } of text.data.matchAll(/[^ \n-]+/g)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const parts = [...range.getClientRects()].filter(part => part.width);
        if (
          parts.some(
            ({ top, left, right }) =>
              top >= parts[0].top + parts[0].height / 2 ||
              left < 0 ||
              right > innerWidth,
          )
        ) {
          broken.push(word);
        }
      }
    }
    return broken;
  });
