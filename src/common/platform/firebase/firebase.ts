import {getApps} from '@react-native-firebase/app';

/** Only a build with the Firebase project's files has an app. Without one, nothing else of Firebase may be called. */
export const hasFirebase = (): boolean => getApps().length > 0;
