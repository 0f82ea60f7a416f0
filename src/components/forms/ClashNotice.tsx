import type {ReactElement} from 'react';
import type {Clash} from '#common/data/staff/useEditor';
import type {Side} from '#common/domain/input/merge';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

const SIDES: Side[] = ['theirs', 'mine'];

/** The saved version and the person's own, side by side, each with a button that keeps it. */
export function ClashNotice({clash}: {clash: Clash}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  return (
    <Notice tone="warning" title={t('meanwhile.title')} text={clash.label}>
      <Row wrap align="stretch">
        {SIDES.map(side => (
          <Stack key={side} gap="s" align="flex-start" style={styles.version}>
            <Stack gap="none" grow style={styles.text}>
              <Note>{t(`meanwhile.version.${side}`)}</Note>
              <Text selectable>{clash[side]}</Text>
            </Stack>
            <Button
              small
              variant="secondary"
              label={t(`meanwhile.keep.${side}`)}
              aria-label={`${t(`meanwhile.keep.${side}`)}: ${clash.label}`}
              onPress={() => clash.keep(side)}
            />
          </Stack>
        ))}
      </Row>
    </Notice>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  version: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  text: {alignSelf: 'stretch'},
}));
