import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
        icon={ChevronLeft}
        accessibilityLabel="Previous day"
        onPress={() => onChange(dayIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next day"
        isDisabled={dayIndex >= lastDayIndex}
        onPress={() => onChange(dayIndex + 1)}
      />
    </View>
  );
}
