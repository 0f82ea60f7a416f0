import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {font, makeStyles} from '#common/theme';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {useFirstHeading} from '#components/ui/useFirstHeading';
import {Logo} from './Logo';

interface Props {
  name: string;
  /** A path on the server, or a picture on this device. Without one, the practice's initials stand in. */
  logoUri?: string | null;
  detail?: string | null;
  /** Makes the name a heading. */
  level?: 1 | 2 | 3;
  /** Across from the logo. */
  action?: ReactNode;
}

const initialsOf = (name: string): string =>
  name
    .split(/\s+/)
    .filter(word => /^\p{Lu}/u.test(word) && !word.endsWith('.'))
    .slice(0, 2)
    .map(word => [...word][0])
    .join('') || ([...name][0] ?? '').toUpperCase();

export function PracticeMark({
  name,
  logoUri,
  compact,
}: Pick<Props, 'name' | 'logoUri'> & {compact?: boolean}): ReactElement {
  const styles = useStyles();
  const side = compact ? 40 : 48;
  const frame = {width: side, height: side, borderRadius: side / 5};
  if (logoUri) return <Logo uri={logoUri} height={side} widest={compact ? 2 : 4} />;
  return (
    <View aria-hidden style={[frame, styles.monogram]}>
      <Text color="onBrand" bold allowFontScaling={false} style={{fontSize: side * 0.38, lineHeight: side / 2}}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

export function PracticeHeader({name, logoUri, detail, level, action}: Props): ReactElement {
  const heading = useFirstHeading(level === 1);
  const styles = useStyles();
  return (
    <Stack gap="s">
      <Row wrap justify="space-between">
        <PracticeMark name={name} logoUri={logoUri} />
        {action}
      </Row>
      <Stack gap="none">
        <Text ref={heading} variant="label" level={level} style={styles.name}>
          {name}
        </Text>
        {detail ? <Note>{detail}</Note> : null}
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  monogram: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand},
  name: font(26, 31, '700'),
}));
