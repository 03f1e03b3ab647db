import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { confirmDiscard, requestConfirmation, showToast } from '@/components';
import type { EntryType } from '@/domain/entries';
import { ENTRY_TYPE_REGISTRY } from '@/domain/entryTypes';
import { listChangedFields, listTypedFields } from '@/domain/logging/formChanges';
import type { EntryFormValues, EntrySubmission } from '@/domain/logging/formValues';
import { closeEntrySheet, type EntrySheetRequest } from '@/stores/entrySheet.store';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { describeDoseWarning } from '../entryMessages';

/** The form of the open entry sheet, for the fields inside it. */
export function useEntryFormContext() {
  const form = useFormContext<EntryFormValues, unknown, EntrySubmission>();

  /** Sets several fields, and checks them again once a save has been attempted. */
  function setFields(fields: Partial<EntryFormValues>) {
    const names = Object.keys(fields) as (keyof EntryFormValues)[];
    const values = { ...form.getValues(), ...fields };
    for (const name of names) form.setValue(name, values[name]);
    if (form.formState.isSubmitted) void form.trigger();
  }

  return { ...form, setFields };
}

/** The state and actions of one opening of the entry sheet. */
export function useEntryForm(request: EntrySheetRequest) {
  const { entry: entryService, adapters } = useServices();
  const formatter = useFormatter();
  const [draft] = useState(() =>
    entryService.createDraft(request.mode === 'edit' ? request.entry : undefined),
  );
  const [initialValues, setInitialValues] = useState(() =>
    request.mode === 'add'
      ? entryService.createNewValues(request)
      : entryService.readValues(draft, request.entry),
  );
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isSavingRef = useRef(false);
  const form = useForm<EntryFormValues, unknown, EntrySubmission>({
    defaultValues: initialValues,
    resolver: (values, context, options) =>
      zodResolver(entryService.createSchema(draft, values.type))(values, context, options),
  });

  async function confirmClose(): Promise<boolean> {
    const listUnsavedFields = request.mode === 'edit' ? listChangedFields : listTypedFields;
    const hasUnsavedValues = listUnsavedFields(form.getValues(), initialValues).length > 0;
    return (!hasUnsavedValues && !hasWriteFailed) || confirmDiscard();
  }

  /** The time and the note carry over; any other typed value is discarded only after asking. */
  async function changeType(type: EntryType) {
    const values = form.getValues();
    if (type === values.type) return;
    const losesValues = listTypedFields(values, initialValues).some((name) => name !== 'note');
    if (losesValues && !(await confirmDiscard())) return;
    const newValues = entryService.createNewValues({ type });
    adapters.haptics.playFeedback('selection');
    setInitialValues(newValues);
    setHasWriteFailed(false);
    form.reset({ ...newValues, timeMs: values.timeMs, note: values.note });
  }

  async function saveSubmission(submission: EntrySubmission) {
    for (const warning of entryService.listWarnings(draft, submission)) {
      if (!(await requestConfirmation(describeDoseWarning(warning, formatter)))) return;
    }
    try {
      entryService.saveSubmission(draft, submission);
    } catch (error) {
      adapters.logError('save entry', error);
      adapters.haptics.playFeedback('error');
      setHasWriteFailed(true);
      return;
    }
    adapters.haptics.playFeedback('success');
    Keyboard.dismiss();
    closeEntrySheet();
    const { label } = ENTRY_TYPE_REGISTRY[submission.values.type];
    showToast({ message: `${label}${submission.bolus ? ' and bolus' : ''} saved` });
  }

  async function submitForm() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await form.handleSubmit(saveSubmission, () => adapters.haptics.playFeedback('error'))();
    } finally {
      isSavingRef.current = false;
    }
  }

  return { form, draft, hasWriteFailed, confirmClose, changeType, submitForm };
}
