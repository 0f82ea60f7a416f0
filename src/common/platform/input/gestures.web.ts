// A browser needs no root for gestures, so only the screens that drag load the library.
export {View as GestureRoot} from 'react-native';
