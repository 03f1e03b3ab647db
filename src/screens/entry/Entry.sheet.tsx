import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Button, FilterChips, Notice, Sheet } from '@/components';
import { ENTRY_TYPE_REGISTRY, ENTRY_TYPES } from '@/domain/entryTypes';
import { isMeasurementType } from '@/domain/logging/entryForms';
import {
  closeEntrySheet,
  type EntrySheetRequest,
  resolvePendingRequest,
  useEntrySheetStore,
} from '@/stores/entrySheet.store';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { StoredEntryActions } from './components/StoredEntryActions';
import { ENTRY_FIELDS } from './fields/entryFields';
import { TimeField, TimeMessage } from './fields/TimeField';
import { useEntryForm } from './hooks/useEntryForm';

const SHEET_TITLES = { add: 'Add entry', edit: 'Edit entry', repeat: 'Log again' };

const TYPE_OPTIONS = ENTRY_TYPES.map((type) => ({
  value: type,
  label: ENTRY_TYPE_REGISTRY[type].label,
}));

function OpenEntrySheet({ request }: { request: EntrySheetRequest }) {
  const { form, draft, hasWriteFailed, confirmClose, changeType, submitForm } =
    useEntryForm(request);
  const type = useWatch({ control: form.control, name: 'type' });
  const pendingRequest = useEntrySheetStore((state) => state.pendingRequest);
  const TypeFields = ENTRY_FIELDS[type];
  const opensEmpty =
    request.mode === 'add' || (request.mode === 'repeat' && isMeasurementType(type));

  const confirmReplacement = useEffectEvent(() => confirmClose().then(resolvePendingRequest));
  useEffect(() => {
    if (pendingRequest) void confirmReplacement();
  }, [pendingRequest]);

  return (
    <Sheet
      isOpen
      title={SHEET_TITLES[request.mode]}
      accessory={<TimeField control={form.control} storedEntry={draft.storedEntry} />}
      onClose={closeEntrySheet}
      confirmClose={confirmClose}
      footer={
        <>
          {hasWriteFailed && (
            <Notice
              kind="error"
              message="Not saved. Your values are still here. Check free storage and try again."
            />
          )}
          <Button label="Save" onPress={submitForm} />
        </>
      }
    >
      <FormProvider {...form}>
        <TimeMessage storedEntry={draft.storedEntry} />
        {request.mode === 'add' && (
          <FilterChips
            options={TYPE_OPTIONS}
            value={type}
            onChange={changeType}
            accessibilityLabel="Entry type"
          />
        )}
        <TypeFields key={type} draft={draft} autoFocus={opensEmpty} />
        {draft.storedEntry && <StoredEntryActions entry={draft.storedEntry} />}
      </FormProvider>
    </Sheet>
  );
}

/** The sheet that adds, edits and repeats entries. `openEntrySheet` opens it from anywhere. */
export function EntrySheet() {
  const { request, formKey } = useEntrySheetStore();
  const { isLocked, isCovered } = useServiceState(useServices().appLock.state);
  // A new form waits for the unlock, because its focused field would raise the keyboard over the
  // lock screen. A form that is already open stays mounted.
  const [mountedKey, setMountedKey] = useState<number | null>(null);
  if (mountedKey !== formKey && !isLocked && !isCovered) setMountedKey(formKey);

  if (!request || mountedKey !== formKey) return null;
  return <OpenEntrySheet key={formKey} request={request} />;
}
