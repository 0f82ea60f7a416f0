import type {Page} from '@playwright/test';
import {commonProblems} from '#common/contract/problems';
import {words as staffWords} from '#common/i18n/de/staff';
import {PATIENT_WORDS} from '../words';

const SECTIONS = Object.keys({...PATIENT_WORDS.de, ...staffWords}).join('|');
const RAW = new RegExp(
  [
    '\\{\\{|}}',
    `(?<![\\w@./-])(${SECTIONS})\\.[a-zA-Z]\\w*`,
    '(?<![\\w/-])[a-z]+(_[a-z]+)+\\b',
    '\\b(undefined|null|NaN|Invalid date|object Object)\\b',
    commonProblems.server_error.message,
  ].join('|'),
  'g',
);

/** Keys, placeholders, codes and the server's English, in what is shown or read out. */
export async function rawTextOn(page: Page) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(part => part.ariaLabel);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
  return text.match(RAW) ?? [];
}
