import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Our own `CalendarEditor.kt` and `CalendarEditor.mm`: the libraries for this ask to read calendars, or no longer build. */
export interface Spec extends TurboModule {
  open(title: string, location: string, notes: string, start: number, end: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CalendarEditor');
