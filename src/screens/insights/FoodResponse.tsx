import { useCallback } from 'react';
import { View } from 'react-native';

import { ChartCard, Text, ValueText } from '@/components';
import { formatCount, type Formatter } from '@/domain/formatter';
import { formatMgdlChange } from '@/domain/statistics/descriptions';
import { type MealResponse, MIN_FOOD_OCCURRENCE_COUNT } from '@/domain/statistics/mealResponse';
import { getLocalDayIndex } from '@/domain/time';
import type { Services } from '@/services/services';
import { useFormatter } from '@/stores/useFormatter';
import { useQuery } from '@/stores/useQuery';

import { FigureList, FigureRow } from './components/FigureRow';
import { ResponseChart } from './components/ResponseChart';

function describeMealAndDose({ meal, doseUnits }: MealResponse, formatter: Formatter): string {
  const carbs = `${formatter.formatNumber(meal.carbsG, 1)} g`;
  return doseUnits === null ? carbs : `${carbs} with ${formatter.formatNumber(doseUnits, 2)} u`;
}

/** What glucose did after the latest meals of a saved food. */
export function FoodResponse({ foodId }: { foodId: string }) {
  const formatter = useFormatter();
  const queryResponse = useCallback(
    (services: Services) => services.insights.getFoodResponse(foodId),
    [foodId],
  );
  const { responses, typicalRiseMgdl } = useQuery(queryResponse, ['entries']);
  if (typicalRiseMgdl === null) {
    return (
      <ChartCard
        title="After this food"
        caption={`${responses.length} of ${MIN_FOOD_OCCURRENCE_COUNT} meals`}
      >
        <Text variant="caption">
          {`Its glucose curves appear once you have logged it ${MIN_FOOD_OCCURRENCE_COUNT} times with readings before and after.`}
        </Text>
      </ChartCard>
    );
  }
  return (
    <ChartCard title="After this food" caption={`Last ${formatCount(responses.length, 'meal')}`}>
      <View accessible className="-mt-1">
        <Text variant="caption">Typical rise</Text>
        <ValueText
          variant="title"
          value={formatMgdlChange(typicalRiseMgdl, formatter)}
          unit={formatter.glucoseUnitLabel}
        />
      </View>
      <ResponseChart responses={responses} />
      <FigureList>
        {responses.map((response) => (
          <FigureRow
            key={response.meal.id}
            label={formatter.formatDate(getLocalDayIndex(response.meal), 'weekdayDayMonth')}
            explanation={describeMealAndDose(response, formatter)}
            value={formatMgdlChange(response.riseMgdl!, formatter)}
          />
        ))}
      </FigureList>
      <Text variant="caption">
        The rise is from the start of the meal to the highest reading in 3 hours; the latest meal is
        in colour. This describes the past and is not a dose recommendation.
      </Text>
    </ChartCard>
  );
}
