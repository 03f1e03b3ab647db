import { WritableState } from '@/domain/state';

import type { Repository } from './repository';
import type { DocumentDefinition, StoredDocument } from './storedDocument';

/**
 * A document whose value changes in memory even when the write fails. Sensor state and alerts use
 * it, because they must keep working on a full disk.
 */
export class BestEffortDocument<Value> extends WritableState<Value> {
  private readonly document: StoredDocument<Value>;

  constructor(
    private readonly repository: Repository,
    private readonly definition: DocumentDefinition<Value>,
  ) {
    const document = repository.openDocument(definition);
    super(document.getState(), repository.records.logError);
    this.document = document;
  }

  override setState(value: Value): void {
    try {
      this.document.write(value);
    } catch (error) {
      this.repository.records.logError(`write document ${this.definition.name}`, error);
    }
    super.setState(value);
  }

  resetState(): void {
    this.setState(this.definition.initialValue);
  }
}
