import type {ReactElement} from 'react';
import {privacyRoutes, type HeldRecord} from '#common/contract/privacy';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
import {LoadedList} from '#components/screen/LoadedList';
import type {IconName} from '#components/ui/Icon';
import {ListRow} from '#components/ui/ListRow';
import {Text} from '#components/ui/Text';
import {useFactText} from './useFactText';

const ICONS: Record<HeldRecord['kind'], IconName> = {
  ticket: 'users',
  visit: 'corner-up-right',
  booking: 'calendar',
  prescription: 'file-text',
  request: 'send',
  form: 'clipboard',
  upload: 'paperclip',
  chat: 'message-circle',
  message: 'message-circle',
  reply: 'message-circle',
  card: 'info',
  link: 'link',
  push: 'bell',
  copies: 'copy',
  block: 'slash',
};

export function StoredData({code}: {code: string}): ReactElement {
  const t = useWords();
  const factText = useFactText();
  // It holds the practice's notes, which have no place on the device's disk.
  const view = useView('patient', privacyRoutes.held, {params: {code}}, {memoryOnly: true});
  return (
    <LoadedList view={view} label={t('privacyPage.stored.title')} empty={<Text>{t('privacyPage.stored.none')}</Text>}>
      {({kind, facts, expiresAt}, place) => (
        <ListRow
          key={place}
          icon={ICONS[kind]}
          title={t(`privacyPage.stored.${kind}`)}
          detail={[...facts, ...(expiresAt ? [{name: 'expiresAt', value: expiresAt} as const] : [])]
            .map(factText)
            .join('\n')}
        />
      )}
    </LoadedList>
  );
}
