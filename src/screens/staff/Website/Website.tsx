import {useState, type ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import {staffLanguageFor, STAFF_LANGUAGES} from '#common/domain/languages';
import {useLanguage, useStaffWords} from '#common/i18n';
import {Segmented} from '#components/fields/Segmented';
import {LANGUAGE_NAMES} from '#components/screen/LanguageSwitch';
import {StaffScreen} from '../shared/StaffScreen';
import {Buttons} from './Buttons';
import {WaitPicture} from './WaitPicture';

export default function Website(): ReactElement {
  const t = useStaffWords();
  const {practice} = useStaff();
  const [language, setLanguage] = useState(staffLanguageFor(useLanguage()));
  return (
    <StaffScreen title={t('shell.pages.Website')} subtitle={t('website.intro')}>
      <Segmented
        label={t('website.language')}
        options={STAFF_LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
        value={language}
        onChange={setLanguage}
      />
      <Buttons {...{practice, language}} />
      <WaitPicture {...{practice, language}} />
    </StaffScreen>
  );
}
