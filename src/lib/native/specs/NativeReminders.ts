import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getLists(): Promise<{id: string; title: string}[]>;
  getIncompleteReminders(
    listId: string,
  ): Promise<{id: string; title: string; notes: string}[]>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeReminders');
