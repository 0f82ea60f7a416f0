import type {Page} from '@playwright/test';
import {words as staffWords} from '#common/i18n/de/staff';
import {PATIENT_WORDS} from './words';

export const doubleTextSize = (page: Page) => page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

const textsIn = (words: object): string[] =>
  Object.values(words).flatMap(one => (typeof one === 'string' ? [one] : textsIn(one)));
const OWN_GERMAN = textsIn([PATIENT_WORDS.de, staffWords]);

/** Text that leaves the screen or its control, or that no scrolling brings into view. Only names may end in "…". */
export const cutOffOn = (page: Page, {mayScrollSideways = false} = {}) =>
  page.evaluate(
    ({ownWords, mayScrollSideways}) => {
      const SLACK = 2;
      const LEAST_ROOM = 96;
      const LONGEST_DATE = 10;

      function faultOf(text: Text) {
        const range = new Range();
        range.selectNodeContents(text);
        const box = range.getBoundingClientRect();
        let scrolls = false;
        for (let part = text.parentElement; part !== document.documentElement; part = part.parentElement) {
          const {overflowX, overflowY, textOverflow} = getComputedStyle(part);
          const frame = part.getBoundingClientRect();
          const forScreenReaders = frame.width <= 1 && overflowX === 'hidden';
          const shortensName = textOverflow === 'ellipsis' && !ownWords.includes(text.data);
          if (forScreenReaders || shortensName || (mayScrollSideways && overflowX === 'auto')) return undefined;
          if (overflowY === 'auto' && frame.height < Math.min(LEAST_ROOM, part.scrollHeight - SLACK))
            return 'no room to scroll';
          scrolls ||= overflowY === 'auto';
          const bounds = overflowX !== 'visible' || part.matches('button, [role=tab], [role=radio]');
          if (bounds && (box.left < frame.left - SLACK || box.right > frame.right + SLACK)) return 'too wide';
          if (!scrolls && overflowY === 'hidden' && box.bottom > frame.bottom + 2 * SLACK) return 'too tall';
        }
      }

      const root = [...document.querySelectorAll('dialog[open]')].at(-1) ?? document.querySelector('#root');
      const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      const found = new Set<string>();
      for (let text; (text = texts.nextNode() as Text);) {
        const holder = text.parentElement;
        const isShown =
          text.data.trim() && !holder.matches('textarea') && holder.checkVisibility({visibilityProperty: true});
        const fault = isShown && faultOf(text);
        if (fault) found.add(`${fault}: ${text.data.slice(0, 40)}`);
      }
      for (const {value, scrollWidth, clientWidth} of root.querySelectorAll('input')) {
        if (value.length <= LONGEST_DATE && scrollWidth > clientWidth + SLACK) found.add(`field too narrow: ${value}`);
      }
      return [...found].slice(0, 6);
    },
    {ownWords: OWN_GERMAN, mayScrollSideways},
  );
