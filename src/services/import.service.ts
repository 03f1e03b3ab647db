import type { ServiceContext } from './serviceContext';

export class ImportService {
  constructor(private readonly context: ServiceContext) {}
}
