import {useIsFocused} from '@react-navigation/native';
import type {ComponentType, ReactElement} from 'react';
import {Platform} from 'react-native';

/**
 * For screens that hold nothing typed. A browser shows no screen under another, so they need not be drawn or kept
 * live there, and on return a screen reader starts at their heading. A phone shows them while it slides back.
 */
export function inFrontOnly<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  return function InFrontOnly(props: Props): ReactElement | null {
    return useIsFocused() || Platform.OS !== 'web' ? <Screen {...props} /> : null;
  };
}
