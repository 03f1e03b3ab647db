import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { IconButton } from '@/components';

interface DayStepperProps {
  dayIndex: number;
  lastDayIndex: number;
  onChange: (dayIndex: number) => void;
}

export function DayStepper({ dayIndex, lastDayIndex, onChange }: DayStepperProps) {
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={ArrowLeft}
        accessibilityLabel="Previous day"
        onPress={() => onChange(dayIndex - 1)}
      />
      <IconButton
        icon={ArrowRight}
        accessibilityLabel="Next day"
        isDisabled={dayIndex >= lastDayIndex}
        onPress={() => onChange(dayIndex + 1)}
      />
    </View>
  );
}
