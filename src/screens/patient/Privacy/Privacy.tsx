import type {ReactElement} from 'react';
import {privacyRoutes} from '../../../common/contract/privacy';
import {usePractice} from '../../../common/data/practice';
import {useView} from '../../../common/data/useView';
import {useWords} from '../../../common/i18n';
import type {PatientScreenProps} from '../../../common/routes';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {PatientScreen} from '../shared/PatientScreen';
import {DeleteMyData} from './DeleteMyData';
import {ProviderCard} from './ProviderCard';

const TOPICS = ['what', 'why', 'kept', 'readers', 'others', 'device', 'rights'] as const;

export default function Privacy({navigation}: PatientScreenProps<'Privacy'>): ReactElement {
  const t = useWords();
  const {code, name, country} = usePractice();
  const view = useView('patient', privacyRoutes.providers, {params: {code}});
  const values = {
    practice: name,
    law: t(country === 'CH' ? 'privacy.law.CH' : 'privacy.law.EU'),
    authority: t(`privacy.authority.${country}`),
  };
  return (
    <PatientScreen title={t('privacy.title')}>
      <Card tinted>
        <Text>{t('privacy.inShort', values)}</Text>
      </Card>
      <DeleteMyData onDeleted={() => navigation.reset({routes: [{name: 'FindPractice'}]})} />
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.text`, values)}</Text>
        </Section>
      ))}
      <Section title={t('privacy.imprint.title')}>
        <Loaded view={view}>
          {({practice, operator}) => (
            <>
              <ProviderCard title={t('privacy.imprint.practice')} provider={practice} />
              {operator ? (
                <ProviderCard title={t('privacy.imprint.operator')} provider={operator} />
              ) : (
                <Text color="quiet">{t('privacy.imprint.noOperator')}</Text>
              )}
            </>
          )}
        </Loaded>
      </Section>
    </PatientScreen>
  );
}
