import type { ServiceContext } from './serviceContext';

export class EntryService {
  constructor(private readonly context: ServiceContext) {}
}
