import type {ReactElement} from 'react';
import type {Statistics} from '#common/contract/statistics';
import {heldShare, homeShare, meanWait, noShowShare} from '#common/domain/queue/statistics';
import {useStaffWords} from '#common/i18n';
import {useTextScale} from '#components/staff/useTextScale';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {useFigures} from './useFigures';

const TILE_WIDTH = 160;

export function Headlines({total, days}: Pick<Statistics, 'total' | 'days'>): ReactElement {
  const t = useStaffWords();
  const [scale, probe] = useTextScale();
  const {whole, percent, minutes, duration} = useFigures();
  const workingDays = Math.max(1, days.filter(({seen}) => seen > 0).length);
  const tiles = [
    ['seen', whole(total.seen), t('statistics.perDay', {value: whole(total.seen / workingDays)})],
    ['wait', minutes(meanWait(total)), t('statistics.waitHint')],
    [
      'noShows',
      percent(noShowShare(total)),
      t('statistics.noShowsHint', {part: whole(total.noShows), whole: whole(total.seen + total.noShows)}),
    ],
    [
      'held',
      percent(heldShare(total)),
      t('statistics.heldHint', {part: whole(total.windowsHeld), whole: whole(total.windows)}),
    ],
    ['home', duration(total.homeMinutes), t('statistics.homeHint', {share: percent(homeShare(total) ?? 0)})],
  ] as const;
  return (
    <Row wrap gap="l" align="stretch">
      {probe}
      {tiles.map(([name, figure, hint]) => (
        <Card
          key={name}
          role="group"
          aria-label={t(`statistics.${name}`)}
          gap="xs"
          tinted={name === 'home'}
          style={{flexGrow: 1, flexShrink: 1, flexBasis: TILE_WIDTH * scale}}
        >
          <Text variant="label">{t(`statistics.${name}`)}</Text>
          <Text variant="hero">{figure}</Text>
          <Note>{hint}</Note>
        </Card>
      ))}
    </Row>
  );
}
