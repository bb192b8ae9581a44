import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores a serialized WidgetContent and redraws the widget. Null clears it. */
  setContent(json: string | null): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidget');
