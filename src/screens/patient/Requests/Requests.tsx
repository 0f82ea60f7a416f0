import type {ReactElement} from 'react';
import {useOwnRequests} from '#common/data/patient/ownRequests';
import {useHasDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {KINDS, type RequestKind} from '#common/domain/requests/kinds';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Notice} from '#components/ui/Notice';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {PatientScreen} from '../shared/PatientScreen';
import {requestCards} from '../shared/requests/requestCards';

function KindRow({kind, onPress}: {kind: RequestKind; onPress: () => void}): ReactElement {
  const t = useWords();
  const hasDraft = useHasDraft(kind);
  return (
    <ListRow icon={KINDS[kind].icon} title={t(`requests.kinds.${kind}`)} onPress={onPress}>
      {hasDraft && <Status plain icon="edit-2" label={t('forms.draft')} />}
    </ListRow>
  );
}

/** All that the patient has sent, and what they can ask for. */
export default function Requests({navigation}: PatientScreenProps<'Requests'>): ReactElement {
  const t = useWords();
  const {code, requestKinds} = usePractice();
  const own = useOwnRequests(code);
  const cards = requestCards(own);
  return (
    <PatientScreen title={t('requests.title')}>
      {cards.length > 0 && <Stack>{cards}</Stack>}
      <Loaded view={own.view}>{() => null}</Loaded>
      {requestKinds.length === 0 ? (
        <Notice silent text={t('requests.problems.request_not_offered')} />
      ) : (
        <Section title={t('requests.choose')}>
          <List label={t('requests.choose')}>
            {requestKinds.map(kind => (
              <KindRow key={kind} kind={kind} onPress={() => navigation.navigate('NewRequest', {code, kind})} />
            ))}
          </List>
        </Section>
      )}
    </PatientScreen>
  );
}
