import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import {changeGdtDesk, folderKeyOf, useGdtDesk} from '#common/data/staff/gdt/desk';
import {useFolder} from '#common/data/staff/gdt/incoming';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {folders} from '#common/platform/folder';
import {newId} from '#common/platform/storage/ids';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {ChooseGdtFile} from '../shared/gdt/AskSoftware';
import {FolderNotices} from '../shared/gdt/FolderNotices';

const TONES = {
  off: 'neutral',
  none: 'info',
  opening: 'neutral',
  connected: 'success',
  offline: 'warning',
  notAllowed: 'warning',
  lost: 'warning',
} as const;

const turnToKeptFolder = (practiceId: string): void => changeGdtDesk(practiceId, {isOn: true, folderId: newId()});

export function Connection(): ReactElement {
  const t = useStaffWords();
  const {id} = useStaff().practice;
  const {isOn, folderId} = useGdtDesk();
  const {connection, folder} = useFolder();
  const offline = useOffline();
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    useFolder.setState({isOnSettingsPage: true});
    const stop = folders.onFolderDropped(folderKeyOf(id), () => turnToKeptFolder(id));
    return () => {
      stop();
      useFolder.setState({isOnSettingsPage: false});
    };
  }, [id, inFront]);

  const pick = (): Promise<void> =>
    folders.pick(folderKeyOf(id)).then(
      isPicked => void (isPicked && turnToKeptFolder(id)),
      () => toast(t('gdt.setup.notPicked'), {failed: folders}),
    );

  function switchOff(): void {
    changeGdtDesk(id, {isOn: false, folderId: null});
    if (folderId) void folders.forget(folderKeyOf(id)).catch(() => {});
  }

  const ofFolder = connection === 'none' ? 'opening' : connection === 'connected' && offline ? 'offline' : connection;
  const light = !isOn ? 'off' : folderId ? ofFolder : 'none';
  return (
    <Section title={t('gdt.setup.folder')} hint={t(folders.canKeep ? 'gdt.setup.folderHint' : 'gdt.setup.noFolders')}>
      <Card>
        <Row wrap aria-live="polite">
          <Status
            tone={TONES[light]}
            label={t(light === 'notAllowed' || light === 'lost' ? 'gdt.light.off' : `gdt.light.${light}`)}
          />
          {folder && <Text>{t('gdt.setup.folderName', {name: folder.name})}</Text>}
        </Row>
        <FolderNotices />
        {light === 'none' && <Text>{t('gdt.setup.byHandHint')}</Text>}
        <Row wrap>
          {folders.canKeep && (
            <Button
              variant={isOn ? 'secondary' : 'primary'}
              icon="folder"
              label={t(folderId ? 'gdt.setup.changeFolder' : 'gdt.setup.chooseFolder')}
              onPress={() => void pick()}
            />
          )}
          {light === 'none' && <ChooseGdtFile />}
          {isOn ? (
            <Button variant="quiet" label={t('gdt.setup.switchOff')} onPress={switchOff} />
          ) : (
            <Button
              variant={folders.canKeep ? 'quiet' : 'primary'}
              label={t('gdt.setup.byHand')}
              onPress={() => changeGdtDesk(id, {isOn: true})}
            />
          )}
        </Row>
        {folderId && <Note>{t('gdt.setup.keepOpen')}</Note>}
      </Card>
    </Section>
  );
}
