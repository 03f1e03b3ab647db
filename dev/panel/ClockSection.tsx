import { formatDuration } from '@/domain/formatter';
import { MINUTE_MS } from '@/domain/time';
import { useNowMs } from '@/stores/useNow';

import type { Simulator } from '../simulator/Simulator';
import { PanelButton, PanelRow, PanelSection, PanelText } from './controls';

const STEP_MINUTES = [5, 15, 30, 180, 720];

export function ClockSection({ simulator }: { simulator: Simulator }) {
  return (
    <PanelSection title="Clock">
      <PanelText>{new Date(useNowMs()).toLocaleString()}</PanelText>
      <PanelRow>
        {STEP_MINUTES.map((minuteCount) => (
          <PanelButton
            key={minuteCount}
            label={`+${formatDuration(minuteCount * MINUTE_MS)}`}
            onPress={() => simulator.advanceMinutes(minuteCount)}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
