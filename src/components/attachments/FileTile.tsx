import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import type {DeviceFile} from '#common/data/patient/deviceFiles';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

interface Props {
  name: string;
  file: DeviceFile;
  onRemove: () => void;
}

/** A photo or PDF that the patient has added, and how far it has come. */
export function FileTile({name, file: {state, kind, uri, progress = 0}, onRemove}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Row gap="m" role="listitem" style={styles.tile}>
      <View style={styles.picture}>
        {uri ? (
          <Image source={{uri}} aria-hidden style={styles.picture} />
        ) : (
          <Icon name={kind === 'pdf' ? 'file-text' : 'image'} color="quiet" size={28} />
        )}
      </View>
      <Stack gap="xs" grow>
        <Text bold>{name}</Text>
        <Note color={state === 'lost' ? 'error' : 'quiet'} aria-live={state === 'uploading' ? 'off' : 'polite'}>
          {t(`files.${state}`, {percent})}
        </Note>
        {state === 'uploading' && (
          <View
            role="progressbar"
            aria-label={name}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, {width: `${percent}%`}]} />
          </View>
        )}
      </Stack>
      <IconButton icon="trash-2" label={t('files.remove', {name})} onPress={onRemove} />
    </Row>
  );
}

const useStyles = makeStyles(({boxes, colors, radius, space}) => ({
  tile: {...boxes.card, padding: space.s},
  picture: {
    width: 72,
    height: 72,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {height: 6, borderRadius: radius.round, backgroundColor: colors.hairline, overflow: 'hidden'},
  done: {height: 6, backgroundColor: colors.brand},
}));
