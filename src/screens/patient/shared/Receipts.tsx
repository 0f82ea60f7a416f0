import type {ReactElement} from 'react';
import type {Receipt} from '#common/data/patient/localRecords';
import {dismissReceipts, useExpiredReceipts} from '#common/data/patient/receipts';
import {usePractice} from '#common/data/practice';
import type {RequestKind} from '#common/domain/requests/expiry';
import {ExpiredNotice} from '#components/expiry/ExpiredNotice';

interface Props {
  /** Without it, every kind. */
  kind?: RequestKind;
  onSendAgain?: (kind: RequestKind) => void;
}

/** A chat's lost messages are one piece of news, however many they were. */
const groupOf = ({id, kind, status}: Receipt): string => (kind === 'message' ? status : id);

/** What this device sent to the practice and the server has since deleted. */
export function Receipts({kind, onSendAgain}: Props): ReactElement[] {
  const expired = useExpiredReceipts(usePractice().code, kind);
  const latestOfGroups = new Map(expired.map(receipt => [groupOf(receipt), receipt]));
  return [...latestOfGroups].map(([group, receipt]) => (
    <ExpiredNotice
      key={group}
      receipt={receipt}
      onDismiss={() => void dismissReceipts(expired.filter(other => groupOf(other) === group))}
      onSendAgain={onSendAgain && (() => onSendAgain(receipt.kind))}
    />
  ));
}
