import type { ServiceContext } from './serviceContext';

export class BackupService {
  constructor(private readonly context: ServiceContext) {}
}
