import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '#components/ui/Button';
import {Row} from '#components/ui/Row';

interface Props {
  /** At most three, the main one first. */
  likely: ButtonProps[];
  disabled: boolean;
  /** The menu with everything else. */
  children: ReactNode;
}

/** The foot of a record's dialog: one full-width action, then the likely next ones and a menu. */
export function RankedActions({likely, disabled, children}: Props): ReactElement {
  return (
    <Row wrap align="stretch" style={styles.actions}>
      {likely.map((button, index) => (
        <Button
          key={button.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          disabled={disabled}
          style={index === 0 ? styles.main : styles.next}
          {...button}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {width: '100%', justifyContent: 'center'},
  main: {width: '100%'},
  next: {flexGrow: 1},
});
