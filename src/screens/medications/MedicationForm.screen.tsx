import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';

import { Button, FormNumberField, FormTextField, Screen, useDiscardGuard } from '@/components';
import { MAX_NAME_LENGTH } from '@/domain/logging/catalogNames';
import { createMedicationSchema, readMedicationFields } from '@/domain/logging/medications';
import { useRouteParams } from '@/navigation/navigation';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useCatalogItem } from '@/screens/entry/hooks/useCatalogItem';
import { useServices } from '@/stores/ServicesContext';

import { DoseUnitChips } from './DoseUnitChips';

export function MedicationFormScreen() {
  const { medications, entry } = useServices();
  const { medicationId } = useRouteParams<'MedicationForm'>();
  const { storedItem, saveItem, deleteItem } = useCatalogItem(medications, medicationId);
  const rules = entry.getAmountRules();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: readMedicationFields(rules, storedItem),
    resolver: zodResolver(createMedicationSchema(rules, medications.items.getState(), storedItem)),
  });
  const { field: doseUnit } = useController({ control, name: 'doseUnit' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveMedication = handleSubmit((values) => saveItem(values) && leaveScreen());

  return (
    <Screen
      title={storedItem ? 'Edit medication' : 'Add medication'}
      footer={<Button label="Save" onPress={saveMedication} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!storedItem}
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormNumberField
        control={control}
        name="usualDose"
        label="Usual dose"
        description="Taken at one time"
        unit={doseUnit.value}
        {...ENTRY_TYPE_APPEARANCE.medication}
      />
      <DoseUnitChips value={doseUnit.value} onChange={doseUnit.onChange} />
      {storedItem && (
        <Button
          label="Delete medication"
          variant="danger"
          icon={Trash}
          onPress={async () => (await deleteItem(storedItem)) && leaveScreen()}
        />
      )}
    </Screen>
  );
}
