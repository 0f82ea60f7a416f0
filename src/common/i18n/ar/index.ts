import moment from 'moment';
import 'moment/locale/ar';

// Digits, dates and weeks as on the practice's door, clock and letters.
moment.updateLocale('ar', {
  postformat: (text: string) => text,
  // Its short ones drop the article, and read wrongly in a sentence.
  weekdaysShort: moment.localeData('ar').weekdays(),
  longDateFormat: {L: 'DD.MM.YYYY'} as moment.LongDateFormatSpec,
  week: {dow: 1, doy: 4},
});

export {firstPage as words} from './firstPage';
