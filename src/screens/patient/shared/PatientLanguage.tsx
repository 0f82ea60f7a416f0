import type {ReactElement} from 'react';
import {chooseLanguage} from '#common/data/startData';
import {LANGUAGES} from '#common/domain/languages';
import {useLanguage, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {LanguageSwitch} from '#components/screen/LanguageSwitch';

export function PatientLanguage(): ReactElement {
  const t = useWords();
  return (
    <LanguageSwitch
      languages={LANGUAGES}
      value={useLanguage()}
      onChange={language => void chooseLanguage(language).catch(() => toast(t('problems.network')))}
    />
  );
}
