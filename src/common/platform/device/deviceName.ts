import {Platform} from 'react-native';

export const deviceName = (): string | undefined => (Platform.OS === 'ios' ? 'App, iOS' : 'App, Android');
