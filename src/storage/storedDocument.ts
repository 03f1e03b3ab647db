import type { z } from 'zod';

import { type ReadableState, type Unsubscribe, WritableState } from '@/domain/state';

import type { RecordStore } from './recordStore';

/** A small, bounded JSON value that is stored whole under one key. */
export interface DocumentDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** The value while the document is absent or unreadable. */
  initialValue: Value;
}

export class StoredDocument<Value> implements ReadableState<Value> {
  private readonly key: string;
  private readonly state: WritableState<Value>;

  constructor(
    private readonly records: RecordStore,
    private readonly definition: DocumentDefinition<Value>,
  ) {
    this.key = `documents/${definition.name}`;
    this.state = new WritableState(this.readValue(), records.logError);
  }

  getState = (): Value => this.state.getState();

  subscribe = (listener: () => void): Unsubscribe => this.state.subscribe(listener);

  /** Throws, and keeps the previous value, when `value` is invalid or the write fails. */
  write(value: Value): void {
    const validValue = this.definition.schema.parse(value);
    this.records.write(new Map([[this.key, JSON.stringify(validValue)]]));
    this.state.setState(validValue);
  }

  update(getNextValue: (value: Value) => Value): void {
    this.write(getNextValue(this.getState()));
  }

  reload(): void {
    this.state.setState(this.readValue());
  }

  private readValue(): Value {
    const { schema, initialValue } = this.definition;
    const value = this.records.read(this.key, (text) => schema.parse(JSON.parse(text)));
    return value === undefined ? initialValue : value;
  }
}
