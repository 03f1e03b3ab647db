import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Bell from 'lucide-react-native/icons/bell';
import type { Control } from 'react-hook-form';

import { FormNumberField, Text } from '@/components';
import type { Formatter } from '@/domain/formatter';
import { VERY_LOW_BELOW_MGDL } from '@/domain/glucose';
import type { Thresholds, ThresholdTexts } from '@/domain/thresholds';
import { convertMgdlToMmol } from '@/domain/units';

interface ThresholdFieldsProps {
  control: Control<ThresholdTexts, unknown, Thresholds>;
  formatter: Formatter;
}

export function ThresholdFields({ control, formatter }: ThresholdFieldsProps) {
  const unit = formatter.glucoseUnitLabel;
  const keyboardType = formatter.units.unit === 'mmol' ? 'decimal-pad' : 'number-pad';
  const sharedProps = { control, unit, keyboardType } as const;
  const urgentLowText = formatter.formatGlucose(convertMgdlToMmol(VERY_LOW_BELOW_MGDL));
  return (
    <>
      <Text variant="caption" role="heading" className="-mb-1 px-3 pt-1">
        Target range
      </Text>
      <FormNumberField
        {...sharedProps}
        name="targetLowMmol"
        label="Lower target"
        icon={ArrowDownToLine}
        tone="inRange"
      />
      <FormNumberField
        {...sharedProps}
        name="targetHighMmol"
        label="Upper target"
        icon={ArrowUpToLine}
        tone="inRange"
      />
      <Text variant="caption" role="heading" className="-mb-1 px-3 pt-1">
        Sensor alerts
      </Text>
      <FormNumberField
        {...sharedProps}
        name="alertLowMmol"
        label="Low alert"
        description="When below"
        icon={Bell}
        tone="low"
      />
      <FormNumberField
        {...sharedProps}
        name="alertHighMmol"
        label="High alert"
        description="When above"
        icon={Bell}
        tone="high"
      />
      <Text variant="caption" className="px-3">
        {`While alerts are on, a sensor reading below ${urgentLowText} ${unit} counts as an urgent low. Finger pricks never send an alert.`}
      </Text>
    </>
  );
}
