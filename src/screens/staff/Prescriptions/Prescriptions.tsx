import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import {useViewport} from '#components/ui/useViewport';
import {InboxList} from '../shared/inbox/InboxList';
import {StaffScreen} from '../shared/StaffScreen';

/** The inbox, narrowed to what most of it is. */
export default function Prescriptions(): ReactElement {
  const {viewport, props: scrolling} = useViewport();
  return (
    <StaffScreen mode="wide" scrolling={scrolling} title={useStaffWords()('shell.tabs.Prescriptions')}>
      <InboxList onlyKind="prescription" viewport={viewport} />
    </StaffScreen>
  );
}
