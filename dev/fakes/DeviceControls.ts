import {createEmitter} from '../../src/lib/helpers/emitter';
import type {Unsubscribe} from '../../src/types/device/core';

export type ControlValue = string | boolean;

export interface ControlDefinition {
  kind: 'toggle' | 'select' | 'text' | 'action';
  name: string;
  label: string;
  options?: readonly string[];
}

export interface Control<Value extends ControlValue> {
  getValue: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

/** The inputs and outputs of the fakes, shared by the preview's panel, Playwright and Jest. */
export class DeviceControls {
  readonly definitions: ControlDefinition[] = [];
  readonly events: {name: string; payload: unknown}[] = [];
  readonly values: Record<string, ControlValue>;
  private readonly inputs = createEmitter<{
    name: string;
    value: ControlValue;
  }>();
  private readonly changes = createEmitter<void>();

  constructor(initialValues: Record<string, ControlValue> = {}) {
    this.values = {...initialValues};
  }

  addToggle(
    name: string,
    label: string,
    defaultValue: boolean,
  ): Control<boolean> {
    return this.addControl<boolean>(
      {kind: 'toggle', name, label},
      defaultValue,
    );
  }

  /** The first of `options` is the default value. */
  addSelect<Value extends string>(
    name: string,
    label: string,
    options: readonly Value[],
  ): Control<Value> {
    return this.addControl({kind: 'select', name, label, options}, options[0]);
  }

  addText(name: string, label: string, defaultValue = ''): Control<string> {
    return this.addControl({kind: 'text', name, label}, defaultValue);
  }

  /** Adds a text field with a button. `setValue(name, argument)` calls `handler`. */
  addAction(
    name: string,
    label: string,
    handler: (argument: string) => void,
  ): void {
    this.addControl<string>({kind: 'action', name, label}, '').subscribe(
      handler,
    );
  }

  setValue(name: string, value: ControlValue): void {
    if (!this.definitions.some(definition => definition.name === name)) {
      throw new Error(`no fake has added a control with name=${name}`);
    }
    this.values[name] = value;
    this.inputs.emit({name, value});
    this.changes.emit();
  }

  /** Records an output of the app, such as an opened URL or a shown notification. */
  recordEvent(name: string, payload: unknown): void {
    this.events.push({name, payload});
    this.changes.emit();
  }

  /** Returns the payloads recorded under `name`, oldest first. */
  listEvents(name: string): unknown[] {
    return this.events
      .filter(event => event.name === name)
      .map(event => event.payload);
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  private addControl<Value extends ControlValue>(
    definition: ControlDefinition,
    defaultValue: Value,
  ): Control<Value> {
    this.definitions.push(definition);
    this.values[definition.name] ??= defaultValue;
    return {
      getValue: () => this.values[definition.name] as Value,
      subscribe: listener =>
        this.inputs.subscribe(({name, value}) => {
          if (name === definition.name) {
            listener(value as Value);
          }
        }),
    };
  }
}
