import type {ReactElement} from 'react';
import {usePractice} from '#common/data/practice';
import {REQUEST_KINDS} from '#common/domain/requests/kinds';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Notice} from '#components/ui/Notice';
import {PatientScreen} from '../shared/PatientScreen';
import {RequestForm} from '../shared/requests/RequestForm';

export default function NewRequest({navigation, route}: PatientScreenProps<'NewRequest'>): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const kind = REQUEST_KINDS.find(known => known === route.params.kind);
  return (
    <PatientScreen title={t(kind ? `requests.ask.${kind}.title` : 'requests.title')}>
      {kind ? (
        <RequestForm key={kind} kind={kind} onSent={() => navigation.popTo('Requests', {code})} />
      ) : (
        <Notice text={t('requests.problems.request_not_offered')} />
      )}
    </PatientScreen>
  );
}
