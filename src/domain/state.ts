export type Unsubscribe = () => void;

/** A value that changes over time. `getState` returns the same reference until it changes. */
export interface ReadableState<Value> {
  getState(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export type ErrorLogger = (operation: string, error: unknown) => void;

/** A listener that throws is logged; it affects neither the writer nor the other listeners. */
export class WritableState<Value> implements ReadableState<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(
    private value: Value,
    private readonly logError: ErrorLogger,
  ) {}

  getState = (): Value => this.value;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setState(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) {
      try {
        listener();
      } catch (error) {
        this.logError('state listener', error);
      }
    }
  }
}
