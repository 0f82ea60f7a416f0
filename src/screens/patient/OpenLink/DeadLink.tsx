import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';

export function DeadLink({why}: {why: 'gone' | 'locked'}): ReactElement {
  const t = useWords();
  const {phone} = usePractice();
  const {goBack} = useNavigation();
  return (
    <>
      <Notice
        tone="warning"
        title={t('link.gone')}
        text={t(why === 'gone' ? 'link.goneText' : 'link.problems.link_locked')}
      >
        {phone && <PhoneLink number={phone} />}
      </Notice>
      <Button variant="secondary" label={t('wait.end.home')} onPress={goBack} />
    </>
  );
}
