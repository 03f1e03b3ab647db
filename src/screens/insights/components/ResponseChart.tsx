import { useMemo } from 'react';

import { DrawnChart } from '@/components/charts/DrawnChart';
import { createResponseChart } from '@/domain/charts/responseChart';
import { getTargetRange } from '@/domain/profile';
import type { MealResponse } from '@/domain/statistics/mealResponse';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

/** `responses` is not empty, and its first element is the newest. */
export function ResponseChart({ responses }: { responses: readonly MealResponse[] }) {
  const formatter = useFormatter();
  const profile = useProfile();
  const chart = useMemo(
    () => createResponseChart(responses, { target: getTargetRange(profile), formatter }),
    [responses, profile, formatter],
  );
  return <DrawnChart chart={chart} height={160} />;
}
