import {useState, type ReactElement} from 'react';
import {RequestAnswer, requestRoutes, type StaffRequest} from '#common/contract/requests';
import type {Clash} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {unlessTyped} from '#common/discard';
import {isolatedIfArabic} from '#common/domain/direction';
import {isSame, type Side} from '#common/domain/input/merge';
import {KINDS} from '#common/domain/requests/kinds';
import {useStaffWords, useWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {FormDialog} from '#components/overlays/FormDialog';
import {shownStatus} from '#components/requests/RequestStatus';
import {Text} from '#components/ui/Text';
import {answerForStaff} from './RequestFacts';
import {answerOf, answerRequest} from './steps';
import {useLatest} from './useLatest';

type Values = Pick<StaffRequest, 'outcome' | 'reasonPreset'> & {message: string};

interface Props {
  /** As it was when the dialog opened. */
  opened: StaffRequest;
  state: 'ready' | 'declined';
  onClose: () => void;
}

/** A no with its reason, or a yes with words of staff's own. */
export function AnswerDialog({opened, state, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const {run, busy, problem, formError} = useAction('staff', requestRoutes.answer, {inline: true});
  const {outcomes, declines} = KINDS[opened.kind];
  const isNo = state === 'declined';
  const initial: Values = {
    outcome: isNo ? null : (outcomes[0] ?? null),
    reasonPreset: isNo ? (declines[0] ?? null) : null,
    message: '',
  };
  const fields = useFields(RequestAnswer, initial, values => ({...values, state}));
  const typed = fields.values.message !== '';
  const request = useLatest(opened);
  // The answer that this person means to replace.
  const [replaced, setReplaced] = useState(opened);

  async function send(): Promise<void> {
    if ((await fields.submit(body => answerRequest(replaced, body, run)))?.ok) onClose();
  }

  const describe = (answer: StaffRequest): string =>
    [words(`requests.status.${shownStatus(answer)}`), answerForStaff(answer)].filter(Boolean).join('\n');

  /** None where the other answer is this very one, as after a press whose reply was lost. */
  function clashesWith(other: StaffRequest): Clash[] {
    const theirs = describe(other);
    const mine = describe({...other, ...fields.values, state});
    if (busy || theirs === mine || isSame(answerOf(other), answerOf(replaced))) return [];
    const keep = (side: Side): void => (side === 'mine' ? setReplaced(other) : unlessTyped(typed, onClose)());
    return [{label: t('meanwhile.answer'), theirs, mine, keep}];
  }

  const clashes = request ? clashesWith(request) : [];
  // A clash, a deletion and a failure to reach the server are each told in their own way.
  const refusal = request && problem?.status && !problem.current ? formError : undefined;
  const obstacle = request ? clashes.length > 0 && t('meanwhile.chooseFirst') : t('meanwhile.cannotSave');
  const question = {label: t('inbox.why'), hint: t('inbox.whyHint')};
  const ownWords = {value: null, label: t('inbox.onlyOwnWords')};
  return (
    <FormDialog
      title={t(isNo ? 'inbox.declineTitle' : 'inbox.answerTitle')}
      submit={{
        label: t(isNo ? 'inbox.decline' : 'inbox.sendAnswer'),
        variant: isNo ? 'danger' : 'primary',
        busy,
        disabledReason: offline?.reason ?? obstacle,
        onPress: () => void send(),
      }}
      changed={typed}
      onClose={onClose}
    >
      {request && <Text>{`${isolatedIfArabic(request.patientName)}: ${request.text}`}</Text>}
      <EditorNotices editor={{clashes, gone: !request, canAdd: false, formError: refusal, stops: 0}} />
      {isNo ? (
        <ChoiceGroup
          {...fields.choice('reasonPreset')}
          {...question}
          options={[...declines.map(value => ({value, label: words(`presets.${value}`)})), ownWords]}
        />
      ) : (
        <ChoiceGroup
          {...fields.choice('outcome')}
          {...question}
          options={[...outcomes.map(value => ({value, label: words(`requests.outcomes.${value}`)})), ownWords]}
        />
      )}
      <TextField {...fields.text('message')} label={t('inbox.ownWords')} optional multiline />
    </FormDialog>
  );
}
