import type { ServiceContext } from './serviceContext';

export class ReportService {
  constructor(private readonly context: ServiceContext) {}
}
