import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FilterChips } from '@/components';
import { type InsulinChoice, UNNAMED_INSULIN } from '@/domain/logging/formValues';
import { createInsulinChoice } from '@/domain/logging/insulinForm';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { useEntryFormContext } from '../hooks/useEntryForm';
import { ChoiceSection } from './fieldParts';

interface InsulinChipsProps {
  title: string;
  excludesLongActing?: boolean;
  onSelect: (insulin: InsulinChoice) => void;
}

const getChoiceKey = ({ insulinId, insulinName }: InsulinChoice) => insulinId ?? insulinName ?? '';

/** The user's insulins. Renders nothing until one is named. */
export function InsulinChips({ title, excludesLongActing, onSelect }: InsulinChipsProps) {
  const insulins = useServiceState(useServices().insulins.items);
  const selected = useWatch({ control: useEntryFormContext().control, name: 'insulin' });
  // An edited dose may name an insulin that was imported, or has since been removed from the list.
  const [initialChoice] = useState(selected);
  const listedChoices = insulins
    .filter(({ kind }) => !excludesLongActing || kind !== 'long')
    .map(createInsulinChoice);
  const choicesByKey = new Map(
    [...listedChoices, initialChoice, UNNAMED_INSULIN].map((choice) => [
      getChoiceKey(choice),
      choice,
    ]),
  );
  if (choicesByKey.size === 1) return null;
  return (
    <ChoiceSection title={title}>
      <FilterChips
        options={[...choicesByKey].map(([key, { insulinName }]) => ({
          value: key,
          label: insulinName ?? 'Other',
        }))}
        value={getChoiceKey(selected)}
        onChange={(key) => onSelect(choicesByKey.get(key) ?? UNNAMED_INSULIN)}
        accessibilityLabel={title}
      />
    </ChoiceSection>
  );
}
