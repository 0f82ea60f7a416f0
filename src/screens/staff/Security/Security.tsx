import type {ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import {useStaffWords} from '#common/i18n';
import {StaffScreen} from '../shared/StaffScreen';
import {AuditLog} from './AuditLog';
import {MySecondFactor} from './MySecondFactor';
import {Sessions} from './Sessions';

export default function Security(): ReactElement {
  const t = useStaffWords();
  const {role} = useStaff();
  return (
    <StaffScreen title={t('shell.pages.Security')}>
      <MySecondFactor />
      <Sessions />
      {role === 'admin' && <AuditLog />}
    </StaffScreen>
  );
}
