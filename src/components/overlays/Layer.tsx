import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {guardPress} from '#common/platform/input/presses';
import {useTheme} from '#common/theme';
import {Directed} from '#components/ui/Directed';

export interface LayerProps {
  label: string;
  onClose: () => void;
  onPressOutside?: () => void;
  dimmed?: boolean;
  children: ReactNode;
}

/** Lies over the screen and holds the focus until Escape or the back button closes it. */
export function Layer({label, onClose, onPressOutside, dimmed, children}: LayerProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Directed>
        <Pressable
          accessible={false}
          onPress={guardPress(() => onPressOutside?.(), {control: label})}
          style={[StyleSheet.absoluteFill, dimmed && {backgroundColor: colors.scrim}]}
        />
        {children}
      </Directed>
    </Modal>
  );
}
