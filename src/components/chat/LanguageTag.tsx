import type {ReactElement} from 'react';
import type {Language} from '#common/domain/languages';
import {useLanguage, useStaffWords} from '#common/i18n';
import {Status} from '#components/ui/Status';

/** For staff: the language of the patient's device, where it is not their own. */
export function LanguageTag({language}: {language: Language | null}): ReactElement | null {
  const t = useStaffWords();
  if (useLanguage() === language || !language) return null;
  return <Status tone="info" icon="globe" label={t(`chat.languages.${language}`)} />;
}
