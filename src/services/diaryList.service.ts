import type { ServiceContext } from './serviceContext';

export class DiaryListService {
  constructor(private readonly context: ServiceContext) {}
}
