import type { CoreAdapters } from '../adapters';
import type { Printer } from './printer';

export function createNativePrinter(_core: CoreAdapters): Printer {
  return {};
}
