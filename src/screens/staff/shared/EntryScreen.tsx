import type {ComponentProps, ReactElement} from 'react';
import {chooseLanguage} from '#common/data/startData';
import {STAFF_LANGUAGES, staffLanguageFor} from '#common/domain/languages';
import {useLanguage} from '#common/i18n';
import {LanguageSwitch} from '#components/screen/LanguageSwitch';
import {Wordmark} from '#components/ui/Wordmark';
import {StaffScreen} from './StaffScreen';

/** The frame of sign-in and the steps after it, before there is a practice to take colours and tabs from. */
export function EntryScreen(props: ComponentProps<typeof StaffScreen>): ReactElement {
  const language = staffLanguageFor(useLanguage());
  return (
    <StaffScreen
      leading={<Wordmark />}
      actions={
        <LanguageSwitch languages={STAFF_LANGUAGES} value={language} onChange={next => void chooseLanguage(next)} />
      }
      {...props}
    />
  );
}
