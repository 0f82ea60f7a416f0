import type {Locator} from '@playwright/test';

/** Over how many lines the browser has drawn this word of the element's text. */
export const linesOf = (word: string, element: Locator) =>
  element.evaluate(({firstChild: text}, wanted) => {
    const range = new Range();
    const start = text.textContent.indexOf(wanted);
    range.setStart(text, start);
    range.setEnd(text, start + wanted.length);
    return range.getClientRects().length;
  }, word);
