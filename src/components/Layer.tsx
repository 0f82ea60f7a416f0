import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useReturnFocus} from '../common/platform/focus';
import {useTheme} from '../common/theme';

interface Props {
  label: string;
  onClose: () => void;
  /** Called for a press beside the content. */
  onPressOutside?: () => void;
  dimmed?: boolean;
  children: ReactNode;
}

/** Lies over the screen and holds the focus until Escape or the back button closes it. */
export function Layer({label, onClose, onPressOutside, dimmed, children}: Props): ReactElement {
  const {colors} = useTheme();
  useReturnFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, dimmed && {backgroundColor: colors.scrim}]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPressOutside}
      />
      {children}
    </Modal>
  );
}
