import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import {InboxList} from '../shared/inbox/InboxList';
import {StaffScreen} from '../shared/StaffScreen';

/** The inbox, narrowed to what most of it is. */
export default function Prescriptions(): ReactElement {
  return (
    <StaffScreen mode="wide" title={useStaffWords()('shell.tabs.Prescriptions')}>
      <InboxList onlyKind="prescription" />
    </StaffScreen>
  );
}
