import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStaffWords, type StaffKey} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {REACH_ICONS, wayLabel} from '#components/board/ticketTags';
import {Toggle} from '#components/fields/Toggle';
import {Dialog} from '#components/overlays/Dialog';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {closeDialog, useDeskSettings} from './deskState';

const GROUPS: [title: StaffKey, keys: [keys: string, does: StaffKey][]][] = [
  [
    'board.help.anywhere',
    [
      ['N', 'board.callNext'],
      ['W', 'board.walkIn.open'],
      ['Z', 'board.undo'],
      ['/', 'board.search'],
      ['P', 'board.pause.open'],
      ['M', 'board.broadcast.open'],
      ['1 … 0', 'board.help.toQueue'],
      ['← → ↑ ↓', 'board.help.around'],
      ['?', 'board.help.title'],
    ],
  ],
  [
    'board.help.onTicket',
    [
      ['↵', 'board.help.details'],
      ['C', 'board.help.call'],
      ['I', 'board.do.in_room'],
      ['D', 'board.do.done'],
      ['X', 'board.do.no_show'],
      ['B', 'board.do.backToWaiting'],
      ['U', 'board.tag.urgent'],
      ['H', 'board.presence.here'],
      ['⇧ ↑ ↓', 'board.help.reorder'],
    ],
  ],
];

export function HelpDialog(): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const letterKeys = useDeskSettings(settings => settings.letterKeys);
  return (
    <Dialog wide title={t('board.help.title')} onClose={closeDialog}>
      <Row wrap gap="xl" align="flex-start">
        {GROUPS.map(([title, keys]) => (
          <Stack key={title} gap="xs" style={styles.group}>
            <Text variant="subheading" level={3}>
              {t(title)}
            </Text>
            {keys.map(([key, does]) => (
              <Row key={key} justify="space-between">
                <Text>{t(does)}</Text>
                <View style={styles.key}>
                  <Text variant="small" bold center>
                    {key}
                  </Text>
                </View>
              </Row>
            ))}
          </Stack>
        ))}
      </Row>
      <Stack gap="xs">
        <Text variant="subheading" level={3}>
          {t('board.ticket.reach')}
        </Text>
        {(Object.keys(REACH_ICONS) as (keyof typeof REACH_ICONS)[]).map(reach => (
          <Row key={reach}>
            <Icon name={REACH_ICONS[reach]} color="quiet" />
            <Text>{wayLabel(t, reach)}</Text>
          </Row>
        ))}
      </Stack>
      <Toggle
        label={t('board.help.letterKeys')}
        value={letterKeys}
        onChange={on => useDeskSettings.setState({letterKeys: on})}
      />
    </Dialog>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  group: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
  key: {
    minWidth: 28,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
}));
