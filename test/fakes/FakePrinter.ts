import type { Clock } from '@/platform/clock/clock';
import type { Printer } from '@/platform/printer/printer';

export class FakePrinter implements Printer {
  constructor(readonly clock: Clock) {}
}
