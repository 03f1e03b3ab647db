import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Chip, IconTile, Text } from '@/components';
import { GLUCOSE_CONTEXTS } from '@/domain/entries';
import { GLUCOSE_CONTEXT_LABELS } from '@/domain/entryTypes';
import { getEffectiveMmol, type GlucoseValue } from '@/domain/glucose';
import { createMeterLimit } from '@/domain/logging/glucoseForm';
import { useFormatter } from '@/stores/useFormatter';

import { ENTRY_TYPE_APPEARANCE } from '../entryAppearance';
import { useEntryFormContext } from '../hooks/useEntryForm';
import {
  AmountField,
  ChipGrid,
  ChoiceSection,
  type EntryFieldsProps,
  OptionalNote,
} from './fieldParts';

const METER_MESSAGES = [
  { flag: 'belowRange', label: 'Meter says LO' },
  { flag: 'aboveRange', label: 'Meter says HI' },
] as const;

function MeterLimit({ glucose }: { glucose: GlucoseValue }) {
  const formatter = useFormatter();
  const isLow = glucose.flag === 'belowRange';
  const tone = isLow ? 'veryLow' : 'veryHigh';
  const limitText = formatter.formatGlucose(getEffectiveMmol(glucose));
  return (
    <Card className="min-h-16 flex-row items-center rounded-2xl p-3">
      <IconTile icon={ENTRY_TYPE_APPEARANCE.glucose.icon} tone={tone} />
      <View className="flex-1">
        <Text variant="bodyStrong">Glucose</Text>
        <Text variant="caption">
          {`${isLow ? 'Below' : 'Above'} ${limitText} ${formatter.glucoseUnitLabel}`}
        </Text>
      </View>
      <Text variant="title" tone={tone}>
        {isLow ? 'LO' : 'HI'}
      </Text>
    </Card>
  );
}

export function GlucoseFields({ draft: { storedEntry }, autoFocus }: EntryFieldsProps) {
  const { control, setFields } = useEntryFormContext();
  const [glucoseFlag, context] = useWatch({ control, name: ['glucoseFlag', 'context'] });
  const formatter = useFormatter();
  const storedValue = storedEntry?.type === 'glucose' ? storedEntry.glucose : undefined;
  return (
    <>
      {glucoseFlag === 'normal' ? (
        <AmountField
          name="glucose"
          label="Glucose"
          unit={formatter.glucoseUnitLabel}
          autoFocus={autoFocus}
          {...ENTRY_TYPE_APPEARANCE.glucose}
        />
      ) : (
        <MeterLimit glucose={createMeterLimit(glucoseFlag, storedValue)} />
      )}
      <ChoiceSection title="When">
        <ChipGrid>
          {GLUCOSE_CONTEXTS.map((option) => (
            <Chip
              key={option}
              label={GLUCOSE_CONTEXT_LABELS[option]}
              isSelected={option === context}
              onPress={() => setFields({ context: option === context ? null : option })}
            />
          ))}
        </ChipGrid>
      </ChoiceSection>
      <ChoiceSection title="No number?">
        <ChipGrid>
          {METER_MESSAGES.map(({ flag, label }) => (
            <Chip
              key={flag}
              role="checkbox"
              label={label}
              isSelected={flag === glucoseFlag}
              onPress={() => setFields({ glucoseFlag: flag === glucoseFlag ? 'normal' : flag })}
            />
          ))}
        </ChipGrid>
      </ChoiceSection>
      <OptionalNote />
    </>
  );
}
