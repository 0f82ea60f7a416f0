import {useState, type ReactElement} from 'react';
import {secondCalendarRoutes} from '#common/contract/secondCalendar';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {UncopiedList} from '../shared/UncopiedList';

/** For a practice that keeps a second calendar. */
export function UncopiedNotice(): ReactElement {
  const t = useStaffWords();
  const [isOpen, setOpen] = useState(false);
  const {items = [], total = 0} = useView('staff', secondCalendarRoutes.list, {}).data ?? {};
  return (
    <>
      {total > 0 && (
        <Notice icon="copy">
          <Row wrap justify="space-between">
            <Text>{t('secondCalendar.count', {count: total})}</Text>
            <Button small variant="secondary" label={t('secondCalendar.open')} onPress={() => setOpen(true)} />
          </Row>
        </Notice>
      )}
      {isOpen && (
        <Dialog title={t('secondCalendar.list')} onClose={() => setOpen(false)}>
          <UncopiedList {...{items, total}} />
        </Dialog>
      )}
    </>
  );
}
