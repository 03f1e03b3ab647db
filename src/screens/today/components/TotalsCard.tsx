import { View } from 'react-native';

import { Card, Divider, Text } from '@/components';
import type { EntryOf } from '@/domain/entries';
import { formatAge } from '@/domain/formatter';
import type { Services } from '@/services/services';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useQuery } from '@/stores/useQuery';

import { DayTotals } from './DayTotals';

const queryTodayLog = (services: Services) => services.today.getTodayLog();

function LastDose({ dose }: { dose: EntryOf<'insulin'> }) {
  const formatter = useFormatter();
  const age = formatAge(dose.timeMs, useNowMs());
  return (
    <Text variant="caption" className="text-center">
      {`Last ${dose.kind} ${formatter.formatNumber(dose.units, 2)} u, ${age}`}
    </Text>
  );
}

export function TotalsCard() {
  const { entries, lastBolus, lastBasal } = useQuery(queryTodayLog, ['entries', 'day']);
  return (
    <Card testID="today-totals">
      <DayTotals entries={entries} />
      {(lastBolus || lastBasal) && (
        <>
          <Divider />
          <View className="gap-0.5">
            {lastBolus && <LastDose dose={lastBolus} />}
            {lastBasal && <LastDose dose={lastBasal} />}
          </View>
        </>
      )}
    </Card>
  );
}
