import {Platform} from 'react-native';

export interface KeyEvent {
  key: string;
  shiftKey: boolean;
  preventDefault(): void;
}

/** Props that only react-native-web knows, such as `aria-describedby` and `onKeyDown`. */
export const webProps = (props: Record<string, unknown>): object => (Platform.OS === 'web' ? props : {});
