import {memo, type ReactElement} from 'react';
import type {StaffPrescription} from '#common/contract/prescriptions';
import {useTimes} from '#common/data/useTimes';
import {PICKUPS, statusOf} from '#common/domain/requests/prescriptions';
import {useStaffWords, useWords} from '#common/i18n';
import {makeStyles, useLayout} from '#common/theme';
import {LanguageTag} from '#components/chat/LanguageTag';
import {useRecentTime} from '#components/chat/useRecentTime';
import {TimeLeft} from '#components/expiry/TimeLeft';
import {Menu} from '#components/overlays/Menu';
import {declineReason, PrescriptionStatus} from '#components/prescriptions/PrescriptionStatus';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {copyWithToast} from '#common/toastIfFailed';
import {answerRequest} from './answerRequest';

const PICKUP_ICONS = {e_prescription: 'credit-card', paper: 'file-text', medicine: 'package'} as const;

interface Props {
  request: StaffPrescription;
  onDecline: (request: StaffPrescription) => void;
}

function Actions({request, onDecline}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const status = statusOf(request);
  const small = useLayout() === 'phone';
  const ready = t('prescriptions.ready');
  return (
    <>
      {request.state === 'open' && (
        <>
          <Menu
            small={small}
            variant="primary"
            icon="check"
            label={ready}
            text={ready}
            items={PICKUPS.map(pickup => ({
              label: t(`prescriptions.pickup.${pickup}`),
              icon: PICKUP_ICONS[pickup],
              onPress: () => void answerRequest(request, {state: 'ready', pickup}),
            }))}
          />
          <Button
            small={small}
            variant="secondary"
            label={t('prescriptions.decline')}
            onPress={() => onDecline(request)}
          />
        </>
      )}
      {status === 'open' ? (
        <Button
          small={small}
          variant="secondary"
          label={t('prescriptions.askForCard')}
          onPress={() => void answerRequest(request, {state: 'open', cardNeeded: true})}
        />
      ) : (
        <Button
          variant="quiet"
          icon="rotate-ccw"
          label={words('common.undo')}
          onPress={() => void answerRequest(request, {state: 'open'})}
        />
      )}
    </>
  );
}

export const RequestRow = memo(function RequestRow({request, onDecline}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const styles = useStyles();
  const {date} = useTimes();
  const time = useRecentTime(request.createdAt);
  const {patientName, birthDate, medication, note, pickup} = request;
  const waiting = statusOf(request) === 'open';
  const born = birthDate && date(birthDate);
  const answer = pickup ? t(`prescriptions.pickup.${pickup}`) : declineReason(words, request);

  const copy = (): Promise<void> =>
    copyWithToast([[patientName, born].filter(Boolean).join(', '), medication, note].filter(Boolean).join('\n'));

  return (
    <Row wrap gap="l" align="flex-start" role="article" aria-label={patientName} style={styles.row}>
      <Stack gap="xs" style={styles.who}>
        <Row wrap>
          <Text variant="subheading" level={3} selectable>
            {patientName}
          </Text>
          <LanguageTag language={request.language} />
        </Row>
        <Note selectable>
          {[born && t('prescriptions.born', {date: born}), t('prescriptions.asked', {time})]
            .filter(Boolean)
            .join(' · ')}
        </Note>
        <TimeLeft expiresAt={request.expiresAt} waiting={waiting} />
      </Stack>
      <Row align="flex-start" style={styles.what}>
        <Stack gap="xs" grow>
          <Text variant="subheading" selectable>
            {medication}
          </Text>
          {note ? <Text selectable>{note}</Text> : null}
          {!waiting && (
            <Row wrap>
              <PrescriptionStatus request={request} />
              {answer ? <Note>{answer}</Note> : null}
            </Row>
          )}
        </Stack>
        <IconButton icon="copy" label={t('prescriptions.copy')} onPress={copy} />
      </Row>
      <Row wrap style={styles.actions}>
        <Actions request={request} onDecline={onDecline} />
      </Row>
    </Row>
  );
});

const useStyles = makeStyles(({space}) => ({
  row: {padding: space.m, rowGap: space.s},
  who: {flexBasis: 260, flexShrink: 1},
  what: {flexBasis: 260, flexGrow: 1, flexShrink: 1},
  actions: {flexShrink: 1},
}));
