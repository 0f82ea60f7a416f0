import type {ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import {useStaffWords, useWords} from '#common/i18n';
import {useLayout} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {HeaderButton} from '#components/staff/HeaderButton';
import type {OpenDialog} from './CalendarDialogs';

interface Props {
  onOpen: (dialog: OpenDialog) => void;
  onPrint: () => void;
  onRules: () => void;
  onExchange: () => void;
}

export function CalendarActions({onOpen, onPrint, onRules, onExchange}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {role} = useStaff();
  const onPhone = useLayout() === 'phone';
  const absence = {label: t('absence.title'), icon: 'user-x', onPress: () => onOpen({kind: 'absence'})} as const;

  return (
    <>
      <HeaderButton
        variant="secondary"
        icon="search"
        label={t('search.title')}
        onPress={() => onOpen({kind: 'find'})}
      />
      {!onPhone && <HeaderButton variant="secondary" {...absence} />}
      <HeaderButton icon="plus" label={t('appointments.newBooking')} onPress={() => onOpen({kind: 'new'})} />
      <Menu
        label={t('appointments.more')}
        items={[
          onPhone && absence,
          {label: words('common.print'), icon: 'printer', onPress: onPrint},
          {label: t('appointments.addSlots'), icon: 'calendar', divided: true, onPress: () => onOpen({kind: 'series'})},
          role === 'admin' && {label: t('shell.pages.BookingRules'), icon: 'sliders', onPress: onRules},
          {label: t('shell.pages.Exchange'), icon: 'upload', onPress: onExchange},
          {
            label: t('appointments.clear.title'),
            icon: 'trash-2',
            divided: true,
            onPress: () => onOpen({kind: 'clear'}),
          },
          {
            label: t('appointments.cancelDay.title'),
            icon: 'slash',
            destructive: true,
            onPress: () => onOpen({kind: 'cancelDay'}),
          },
        ]}
      />
    </>
  );
}
