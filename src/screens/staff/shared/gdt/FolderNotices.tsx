import type {ReactElement} from 'react';
import {problemText} from '#common/data/problemText';
import {useFolder} from '#common/data/staff/gdt/incoming';
import {useStaffWords, useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {toastIfFailed} from '#common/toastIfFailed';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';

const MOST_SHOWN = 3;

/** What keeps files from being taken. With `onDismiss`, each can be put out of the way. */
export function FolderNotices({onDismiss}: {onDismiss?: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {connection, folder, badFiles} = useFolder();
  const later = onDismiss && <Button small variant="quiet" label={words('common.dismiss')} onPress={onDismiss} />;

  async function remove(name: string): Promise<void> {
    const question = {title: t('gdt.deleteQuestion', {name}), confirmLabel: t('gdt.deleteFile'), destructive: true};
    if (folder && (await confirm(question))) await toastIfFailed(folder.remove(name), t('gdt.notDeleted'));
  }

  return (
    <>
      {connection === 'notAllowed' && (
        <Notice tone="warning" title={t('gdt.light.notAllowed')} text={t('gdt.allowHint')}>
          <Row wrap>
            <Button small label={t('gdt.allow')} onPress={() => void folder?.askToAllow().catch(() => {})} />
            {later}
          </Row>
        </Notice>
      )}
      {connection === 'lost' && (
        <Notice tone="warning" title={t('gdt.light.lost')} text={t('gdt.lostHint')}>
          {later && <Row>{later}</Row>}
        </Notice>
      )}
      {badFiles.slice(0, onDismiss ? MOST_SHOWN : undefined).map(({name, problem}) => (
        <Notice key={name} tone="warning" title={t('gdt.badFile', {name})} text={problemText(problem)}>
          <Row wrap>
            <Button small variant="secondary" label={t('gdt.deleteFile')} onPress={() => void remove(name)} />
            {later}
          </Row>
        </Notice>
      ))}
    </>
  );
}
