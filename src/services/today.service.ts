import type { ServiceContext } from './serviceContext';

export class TodayService {
  constructor(private readonly context: ServiceContext) {}
}
