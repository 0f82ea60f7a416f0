import type {ReactElement} from 'react';
import type {Language} from '#common/domain/languages';
import {useWords} from '#common/i18n';
import {Menu} from '#components/overlays/Menu';

/** Each in itself, so that a reader finds theirs whatever the screen shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  tr: 'Türkçe',
  uk: 'Українська',
  ar: 'العربية',
};

interface Props<Offered extends Language> {
  languages: readonly Offered[];
  value: Language;
  onChange: (language: Offered) => void;
}

export function LanguageSwitch<Offered extends Language>({languages, value, onChange}: Props<Offered>): ReactElement {
  const t = useWords();
  const items = languages.map(language => ({
    label: LANGUAGE_NAMES[language],
    lang: language,
    checked: language === value,
    onPress: () => onChange(language),
  }));
  return (
    <Menu label={t('common.language')} text={LANGUAGE_NAMES[value]} icon="globe" variant="quiet" small items={items} />
  );
}
