import {use, type ReactElement} from 'react';
import {privacyRoutes} from '../../../common/contract/privacy';
import {PracticeContext} from '../../../common/data/practice';
import {useView} from '../../../common/data/useView';
import {useWords} from '../../../common/i18n';
import type {PatientScreenProps} from '../../../common/routes';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {DeleteMyData} from '../shared/DeleteMyData';
import {PatientScreen} from '../shared/PatientScreen';
import {ProviderCard} from './ProviderCard';
import {StoredData} from './StoredData';

const TOPICS = ['what', 'why', 'kept', 'readers', 'others', 'device', 'rights'] as const;

export default function Privacy({route}: PatientScreenProps<'Privacy'>): ReactElement | null {
  const t = useWords();
  const {code} = route.params;
  const view = useView('patient', privacyRoutes.providers, {params: {code}});
  // A suspended practice gives out its imprint and nothing else.
  const known = use(PracticeContext) ?? view.data?.practice;
  if (!known) return null;
  const {name, country} = known;
  const values = {
    practice: name,
    law: t(country === 'CH' ? 'privacy.law.CH' : 'privacy.law.EU'),
    authority: t(`privacy.authority.${country}`),
  };
  return (
    <PatientScreen title={t('privacy.title')} subtitle={name}>
      <Card tinted>
        <Text>{t('privacy.inShort', values)}</Text>
      </Card>
      <Section title={t('privacy.stored.title')} hint={t('privacy.stored.hint')}>
        <StoredData code={code} />
        <DeleteMyData />
      </Section>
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
