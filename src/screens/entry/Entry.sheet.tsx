import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Button, FilterChips, Notice, Sheet } from '@/components';
import { ENTRY_TYPE_REGISTRY, ENTRY_TYPES } from '@/domain/entryTypes';
import {
  closeEntrySheet,
  type EntrySheetRequest,
  resolvePendingRequest,
  useEntrySheetStore,
} from '@/stores/entrySheet.store';

import { StoredEntryActions } from './components/StoredEntryActions';
import { ENTRY_FIELDS } from './fields/entryFields';
import { TimeError, TimeField } from './fields/TimeField';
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
        <TimeError />
        {request.mode === 'add' && (
          <FilterChips
            options={TYPE_OPTIONS}
            value={type}
            onChange={changeType}
            accessibilityLabel="Entry type"
          />
        )}
        <TypeFields key={type} draft={draft} autoFocus={request.mode === 'add'} />
        {draft.storedEntry && <StoredEntryActions entry={draft.storedEntry} />}
      </FormProvider>
    </Sheet>
  );
}

/** The sheet that adds, edits and repeats entries. `openEntrySheet` opens it from anywhere. */
export function EntrySheet() {
  const { request, formKey } = useEntrySheetStore();
  return request && <OpenEntrySheet key={formKey} request={request} />;
}
