import type { Formatter } from '@/domain/formatter';
import type { Services } from '@/services/services';

import { useQuery } from './useQuery';

const queryFormatter = (services: Services) => services.profile.getFormatter();

export function useFormatter(): Formatter {
  return useQuery(queryFormatter, ['profile']);
}
