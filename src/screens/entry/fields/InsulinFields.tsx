import { useWatch } from 'react-hook-form';

import { SegmentedControl } from '@/components';
import type { DoseKind } from '@/domain/entries';
import { DOSE_KIND_LABELS } from '@/domain/entryTypes';
import type { InsulinChoice } from '@/domain/logging/formValues';
import { selectDoseKind } from '@/domain/logging/insulinForm';
import { useServices } from '@/stores/ServicesContext';

import { BASAL_APPEARANCE, ENTRY_TYPE_APPEARANCE } from '../entryAppearance';
import { useEntryFormContext } from '../hooks/useEntryForm';
import { AmountField, type EntryFieldsProps, OptionalNote } from './fieldParts';
import { InsulinChips } from './InsulinChips';

const KIND_OPTIONS = (['bolus', 'correction', 'basal'] as const).map((kind) => ({
  value: kind,
  label: DOSE_KIND_LABELS[kind],
}));

export function InsulinFields({ draft, autoFocus }: EntryFieldsProps) {
  const { entry: entryService } = useServices();
  const { control, setFields } = useEntryFormContext();
  const [doseKind, insulin] = useWatch({ control, name: ['doseKind', 'insulin'] });

  // The kind and the insulin follow each other only in a new dose; an edit changes one at a time.
  const isNewDose = draft.storedEntry === undefined;

  function changeKind(kind: DoseKind) {
    const changesInsulin = isNewDose && (kind === 'basal') !== (doseKind === 'basal');
    setFields({
      doseKind: kind,
      insulin: changesInsulin ? entryService.getDefaultInsulin(kind) : insulin,
    });
  }

  function changeInsulin(choice: InsulinChoice) {
    const kind = isNewDose ? selectDoseKind(doseKind, insulin, choice) : doseKind;
    setFields({ insulin: choice, doseKind: kind });
  }

  return (
    <>
      <AmountField
        name="units"
        label="Dose"
        description={insulin.insulinName ?? undefined}
        unit="u"
        autoFocus={autoFocus}
        {...(doseKind === 'basal' ? BASAL_APPEARANCE : ENTRY_TYPE_APPEARANCE.insulin)}
      />
      <SegmentedControl
        options={KIND_OPTIONS}
        value={doseKind}
        onChange={changeKind}
        accessibilityLabel="Kind of dose"
      />
      <InsulinChips title="Which insulin" onSelect={changeInsulin} />
      <OptionalNote />
    </>
  );
}
