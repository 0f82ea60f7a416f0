import moment from 'moment';
import {expect, test} from 'vitest';
import {dictionaryOf, sentence} from './dictionary';
import {words} from './ar';

const say = (key, values) => sentence(dictionaryOf([words], 'DE'), new Intl.PluralRules('ar'), key, values);

test('a count takes one of six forms', () => {
  expect([0, 1, 2, 3, 11, 100].map(count => say('home.waiting', {count}))).toEqual([
    'لا أحد ينتظر',
    'شخص واحد ينتظر',
    'شخصان ينتظران',
    '3 أشخاص ينتظرون',
    '11 شخصًا ينتظرون',
    '100 شخص ينتظرون',
  ]);
});

test('minutes within a sentence are in the plural from three to ten', () => {
  expect([5, 10, 15, '10–25'].map(minutes => say('wait.about', {minutes}))).toEqual([
    'نحو 5 دقائق',
    'نحو 10 دقائق',
    'نحو 15 دقيقة',
    'نحو 10–25 دقيقة',
  ]);
});

test('dates have Western digits, and weeks begin on Monday', () => {
  const friday = moment.utc('2027-02-05T09:05Z').locale('ar');
  expect(friday.format('ddd ll HH:mm')).toBe('الجمعة 5 فبراير 2027 09:05');
  expect(friday.startOf('week').format('L')).toBe('01.02.2027');
});
