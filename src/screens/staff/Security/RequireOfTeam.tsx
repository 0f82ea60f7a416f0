import type {ReactElement} from 'react';
import {secondFactorRoutes} from '#common/contract/secondFactor';
import {useStaff} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useStaffWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Toggle} from '#components/fields/Toggle';

export function RequireOfTeam({ownIsOn}: {ownIsOn: boolean}): ReactElement {
  const t = useStaffWords();
  const {practice} = useStaff();

  async function change(required: boolean): Promise<void> {
    const question = {
      title: t('security.require.question'),
      body: t('security.require.hint'),
      confirmLabel: t('security.require.confirm'),
    };
    if (!required || (await confirm(question))) await act('staff', secondFactorRoutes.require, {body: {required}});
  }

  return (
    <Toggle
      label={t('security.require.label')}
      hint={t(ownIsOn ? 'security.require.hint' : 'security.problems.second_factor_first')}
      value={practice.requireSecondFactor}
      onChange={required => void change(required)}
      disabled={!ownIsOn}
    />
  );
}
