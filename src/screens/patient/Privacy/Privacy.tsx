import {use, type ReactElement} from 'react';
import {privacyRoutes} from '#common/contract/privacy';
import {PracticeContext} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {DeleteMyData} from '../shared/DeleteMyData';
import {PatientScreen} from '../shared/PatientScreen';
import {ProviderCard} from './ProviderCard';
import {StoredData} from './StoredData';

const TOPICS = ['what', 'why', 'kept', 'held', 'readers', 'others', 'device', 'rights'] as const;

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
    law: t(country === 'CH' ? 'privacyPage.law.CH' : 'privacyPage.law.EU'),
    authority: t(`privacyPage.authority.${country}`),
  };
  return (
    <PatientScreen title={t('privacyPage.title')} subtitle={name}>
      <Card tinted>
        <Text>{t('privacyPage.inShort', values)}</Text>
      </Card>
      <Section title={t('privacyPage.stored.title')} hint={t('privacyPage.stored.hint')}>
        <StoredData code={code} />
        <DeleteMyData />
      </Section>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`privacyPage.${topic}.title`)}>
          <Text>{t(`privacyPage.${topic}.text`, values)}</Text>
        </Section>
      ))}
      <Section title={t('privacyPage.imprint.title')}>
        <Loaded view={view}>
          {({practice, operator}) => (
            <>
              <ProviderCard title={t('privacyPage.imprint.practice')} provider={practice} />
              {operator ? (
                <ProviderCard title={t('privacyPage.imprint.operator')} provider={operator} />
              ) : (
                <Text color="quiet">{t('privacyPage.imprint.noOperator')}</Text>
              )}
            </>
          )}
        </Loaded>
      </Section>
    </PatientScreen>
  );
}
