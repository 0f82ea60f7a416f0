import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useLayout} from '#common/theme';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';

/** A card with its fields side by side, as many as fit. */
export function SelectGrid({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const onPhone = useLayout() === 'phone';
  return (
    <Card>
      <Row wrap gap="l" align="flex-end">
        {Children.map(children, child => child && <View style={onPhone ? styles.whole : styles.cell}>{child}</View>)}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(() => ({cell: {width: 205}, whole: {width: '100%'}}));
