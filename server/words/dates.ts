import type {Language} from '#common/domain/languages';

/** With Western digits in every language, as on the practice's clock. */
export const datesIn = (language: Language, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {...options, numberingSystem: 'latn'});
