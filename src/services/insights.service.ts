import type { ServiceContext } from './serviceContext';

export class InsightsService {
  constructor(private readonly context: ServiceContext) {}
}
