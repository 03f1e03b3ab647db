import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { SettingsGroup, SettingsLinkRow } from '@/components';
import type { DateOrderQuestion } from '@/formats/import/parseOptions';
import type { DateOrder } from '@/formats/text/dates';
import { useFormatter } from '@/stores/useFormatter';

import { HeadlineCard } from './HeadlineCard';

interface DateOrderChoiceProps {
  question: DateOrderQuestion;
  onChoose: (order: DateOrder) => void;
}

const ORDERS: { order: DateOrder; description: string }[] = [
  { order: 'dayFirst', description: 'The day comes first' },
  { order: 'monthFirst', description: 'The month comes first' },
];

export function DateOrderChoice({ question, onChoose }: DateOrderChoiceProps) {
  const formatter = useFormatter();
  return (
    <>
      <HeadlineCard
        icon={CalendarDays}
        title={`Which date is ${question.dateText}?`}
        message="The dates in this file can be read in two ways. Your answer applies to all of them."
      />
      <SettingsGroup>
        {ORDERS.map(({ order, description }) => (
          <SettingsLinkRow
            key={order}
            title={formatter.formatDate(question.dayIndexes[order], 'dayMonthYear')}
            description={description}
            onPress={() => onChoose(order)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
