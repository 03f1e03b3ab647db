import type { Clock } from '@/platform/clock/clock';
import type { FileAccess } from '@/platform/files/fileAccess';

export class FakeFileAccess implements FileAccess {
  constructor(readonly clock: Clock) {}
}
