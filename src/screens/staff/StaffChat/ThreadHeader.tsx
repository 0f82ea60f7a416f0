import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {useFirstHeading} from '#components/ui/useFirstHeading';

interface Props {
  name: string;
  /** On a phone, where the chat is the whole page. */
  onBack?: () => void;
  menu: ReactNode;
  children: ReactNode;
}

/** With large text it scrolls, rather than push the messages off the screen. */
export function ThreadHeader({name, onBack, menu, children}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  const isPage = onBack !== undefined;
  const heading = useFirstHeading(isPage);
  return (
    <ScrollView style={styles.header} contentContainerStyle={styles.content}>
      {onBack && (
        <IconButton icon="arrow-left" color="text" label={words('common.back')} onPress={onBack} style={styles.back} />
      )}
      <Row grow wrap style={styles.facts}>
        <Text ref={heading} variant="heading" level={isPage ? 1 : 2}>
          {name}
        </Text>
        {children}
      </Row>
      <View style={styles.menu}>{menu}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  header: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '30%',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  content: {flexDirection: 'row', paddingHorizontal: space.l},
  back: {marginLeft: -space.m},
  menu: {paddingTop: space.xs},
  facts: {paddingVertical: space.m},
}));
