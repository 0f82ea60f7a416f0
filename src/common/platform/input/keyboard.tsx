import type {ReactElement} from 'react';
import type {ScrollViewProps, ViewProps} from 'react-native';
import {
  KeyboardAvoidingView as AvoidingView,
  KeyboardAwareScrollView as AwareScrollView,
} from 'react-native-keyboard-controller';

export {KeyboardProvider} from 'react-native-keyboard-controller';

/** Leaves room for the error under the focused field. */
const BELOW_FIELD = 64;

export function KeyboardAvoidingView(props: ViewProps): ReactElement {
  return <AvoidingView behavior="padding" automaticOffset {...props} />;
}

export function KeyboardAwareScrollView(props: ScrollViewProps): ReactElement {
  return <AwareScrollView bottomOffset={BELOW_FIELD} {...props} />;
}
