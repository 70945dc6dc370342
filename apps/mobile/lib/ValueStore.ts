export type Unsubscribe = () => void;

export interface ReadableStore<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** An observable value for state that cannot live in Redux, such as media streams, callbacks and secrets. */
export class ValueStore<Value> implements ReadableStore<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach((listener) => listener());
    }
  }
}
