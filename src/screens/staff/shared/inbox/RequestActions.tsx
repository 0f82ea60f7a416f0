import type {ReactElement} from 'react';
import type {StaffRequest} from '#common/contract/requests';
import {KINDS} from '#common/domain/requests/kinds';
import {useStaffWords, useWords} from '#common/i18n';
import {useLayout} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {answerRequest, setTaken, takeBackQuestion, toggleCardFirst, toggleWithDoctor, type OpenDialog} from './steps';
import {useOwnEmail} from './useOwnEmail';

interface Props {
  request: StaffRequest;
  open: OpenDialog;
}

/** What the patient is told. The usual answer takes two presses. */
export function Answers({request, open}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const small = useLayout() === 'phone';
  const {outcomes, issuesPapers} = KINDS[request.kind];
  const yes = t(issuesPapers ? 'inbox.ready' : 'inbox.done');
  const undo = (
    <Button
      small={small}
      variant="quiet"
      icon="rotate-ccw"
      label={words('common.undo')}
      onPress={() => void answerRequest(request, {state: 'open'})}
    />
  );
  if (request.state !== 'open') return undo;
  return (
    <>
      <Menu
        small={small}
        variant="primary"
        icon="check"
        label={yes}
        text={yes}
        items={[
          ...outcomes.map((outcome, index) => ({
            label: t(`inbox.outcomes.${outcome}`),
            shortcut: small ? undefined : String(index + 1),
            onPress: () => void answerRequest(request, {state: 'ready', outcome}),
          })),
          {label: t('inbox.withMessage'), divided: true, onPress: () => open({name: 'ready', request})},
        ]}
      />
      <Button
        small={small}
        variant="secondary"
        label={t('inbox.decline')}
        onPress={() => open({name: 'declined', request})}
      />
      {request.cardNeeded && undo}
      {issuesPapers && !request.cardNeeded && (
        <Button
          small={small}
          variant="secondary"
          label={t('inbox.askForCard')}
          onPress={() => void toggleCardFirst(request)}
        />
      )}
    </>
  );
}

/** The steps on the way to an answer. */
export function Handling({request, open}: Props): ReactElement | null {
  const t = useStaffWords();
  const email = useOwnEmail();
  const {state, takenBy, withDoctor, awaitsReply} = request;
  if (state !== 'open') return null;
  const isMine = takenBy === email;
  const look = {small: true, variant: 'quiet'} as const;
  return (
    <Row wrap gap="none">
      <Button
        {...look}
        icon={isMine ? 'user-x' : 'user-check'}
        label={t(isMine ? 'inbox.giveBack' : takenBy ? 'inbox.takeOver' : 'inbox.take')}
        onPress={() => void setTaken(request, !isMine)}
      />
      <Button
        {...look}
        icon={withDoctor ? 'log-in' : 'log-out'}
        label={t(withDoctor ? 'inbox.backFromDoctor' : 'inbox.withDoctor')}
        onPress={() => void toggleWithDoctor(request)}
      />
      <Button
        {...look}
        icon="help-circle"
        label={t(awaitsReply ? 'inbox.unask' : 'inbox.askBack')}
        onPress={() => (awaitsReply ? void takeBackQuestion(request) : open({name: 'ask', request}))}
      />
    </Row>
  );
}
