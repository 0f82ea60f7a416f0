import {FACTS, type Fact} from '#common/contract/privacy';
import {useTimes} from '#common/data/useTimes';
import type {Language} from '#common/domain/languages';
import {useComma, useWords, type PatientKey} from '#common/i18n';
import {LANGUAGE_NAMES} from '#components/screen/LanguageSwitch';

/** Where the words are for values that are keys. */
const WORDS = {
  status: 'requests.status',
  outcome: 'requests.outcomes',
  question: 'requests.questions',
  requestKind: 'requests.kinds',
  preset: 'presets',
  card: 'cards',
} as const;

/** One line for one thing that is held: `Date of birth: 14.03.1948`. */
export function useFactText(): (fact: Fact) => string {
  const t = useWords();
  const comma = useComma();
  const {date, briefDay, time} = useTimes();
  return ({name, value, question, minutes}) => {
    const type = FACTS[name];
    const text = String(value);
    const label = (): string => question ?? t(`privacyPage.facts.${name}` as PatientKey);
    const labelled = (shown: string): string => t('privacyPage.stored.line', {label: label(), value: shown});
    switch (type) {
      case 'text':
        return labelled(text);
      case 'answer':
        return labelled(typeof value === 'boolean' ? t(value ? 'common.yes' : 'common.no') : text);
      case 'day':
        return labelled(date(text));
      case 'instant':
        return labelled(`${briefDay(Date.parse(text))}${comma}${time(text)}`);
      case 'minutes':
        return labelled(t('common.min', {count: Number(value)}));
      case 'language':
        return labelled(LANGUAGE_NAMES[text as Language]);
      case 'flag':
        return label();
      case 'sentence':
        return text;
      default:
        return t(`${WORDS[type]}.${text}` as PatientKey, {minutes});
    }
  };
}
