import { useWatch } from 'react-hook-form';

import { FilterChips, FormTextField } from '@/components';
import { MAX_NAME_LENGTH } from '@/domain/logging/catalogNames';
import { DoseUnitChips } from '@/screens/medications/DoseUnitChips';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { ENTRY_TYPE_APPEARANCE } from '../entryAppearance';
import { useEntryFormContext } from '../hooks/useEntryForm';
import {
  AmountField,
  ChoiceSection,
  type EntryFieldsProps,
  OptionalNote,
  SwitchField,
} from './fieldParts';

export function MedicationFields({ autoFocus }: EntryFieldsProps) {
  const services = useServices();
  const medications = useServiceState(services.medications.items);
  const { control, setFields } = useEntryFormContext();
  const [medicationId, doseUnit] = useWatch({ control, name: ['medicationId', 'doseUnit'] });
  const medication = services.medications.findItem(medicationId);

  function selectMedication(id: string | null) {
    const selected = services.medications.findItem(id);
    if (selected) {
      setFields({ ...services.entry.readUsualDoseFields(selected), shouldAddToList: false });
    } else if (medication) {
      setFields({ medicationId: null, medicationName: '', dose: '' });
    }
  }

  return (
    <>
      {medications.length > 0 && (
        <ChoiceSection title="Your medications">
          <FilterChips
            options={[
              ...medications.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: 'Other' },
            ]}
            value={medication?.id ?? null}
            onChange={selectMedication}
            accessibilityLabel="Your medications"
          />
        </ChoiceSection>
      )}
      {!medication && (
        <FormTextField
          control={control}
          name="medicationName"
          label="Name"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={autoFocus}
          onChangeText={() => setFields({ medicationId: null })}
        />
      )}
      <AmountField
        name="dose"
        label="Dose"
        description={medication?.name}
        unit={doseUnit}
        {...ENTRY_TYPE_APPEARANCE.medication}
      />
      {!medication && (
        <>
          <DoseUnitChips value={doseUnit} onChange={(unit) => setFields({ doseUnit: unit })} />
          <SwitchField
            name="shouldAddToList"
            label="Add to my medications"
            description="Log this dose from Today with one tap"
          />
        </>
      )}
      <OptionalNote />
    </>
  );
}
