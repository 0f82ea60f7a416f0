import {useState, type ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {addressOf} from '#common/contract/route';
import {websiteRoutes} from '#common/contract/website';
import {useView} from '#common/data/useView';
import {pictureHtml, WAIT_PICTURE, waitPictureHeight, WEBSITE_LABELS} from '#common/domain/practice/website';
import {useStaffWords} from '#common/i18n';
import {serverUrl} from '#common/platform/device/settings';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {Card} from '#components/ui/Card';
import {Section} from '#components/ui/Section';
import {SvgPicture} from '#components/ui/SvgPicture';
import type {WebsiteProps} from './Buttons';
import {Snippet} from './Snippet';

export function WaitPicture({practice: {code, link}, language}: WebsiteProps): ReactElement {
  const t = useStaffWords();
  const [chosenId, setChosenId] = useState('');
  const queues = (useView('staff', queueRoutes.list, {}).data?.items ?? []).filter(({access}) => access !== 'internal');
  const queueId = queues.find(({id}) => id === chosenId)?.id;
  const path = addressOf(websiteRoutes.waitPicture, {params: {code}, query: {language, queueId}});
  const address = link.replace(/p\/\w+$/, '') + path;
  const label = WEBSITE_LABELS.wait[language];
  return (
    <Section title={t('website.picture')} hint={t('website.pictureHint')}>
      <Card>
        {queues.length > 1 && (
          <Select
            label={t('website.which')}
            options={[{value: '', label: t('statistics.allQueues')}, ...optionsOf(queues)]}
            value={queueId ?? ''}
            onChange={setChosenId}
          />
        )}
        <Snippet {...{label, address}} html={pictureHtml(link, address, label)}>
          <SvgPicture
            uri={`${serverUrl}/${path}`}
            label={label}
            width={WAIT_PICTURE.width}
            height={waitPictureHeight(queueId ? 1 : queues.length)}
          />
        </Snippet>
      </Card>
    </Section>
  );
}
