import type { CoreAdapters } from '../adapters';
import type { FileAccess } from './fileAccess';

export function createNativeFileAccess(_core: CoreAdapters): FileAccess {
  return {};
}
