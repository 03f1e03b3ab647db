import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Formatter } from '@/domain/formatter';
import {
  createThresholdsSchema,
  formatThresholds,
  type Thresholds,
  type ThresholdTexts,
} from '@/domain/thresholds';

export function useThresholdsForm(stored: Thresholds, formatter: Formatter) {
  return useForm<ThresholdTexts, unknown, Thresholds>({
    defaultValues: formatThresholds(stored, formatter),
    resolver: zodResolver(createThresholdsSchema(stored, formatter)),
  });
}
