import { type EntryFormValues, TEXT_FIELD_NAMES } from './formValues';

type FieldName = keyof EntryFormValues;

/** What a new entry would lose on closing. A choice such as the dose kind is no such loss. */
const TYPED_FIELD_NAMES: readonly FieldName[] = [...TEXT_FIELD_NAMES, 'glucoseFlag'];

/** The names of the fields in which `values` differ from `initialValues`. */
export function listChangedFields(values: EntryFormValues, initialValues: EntryFormValues) {
  return (Object.keys(initialValues) as FieldName[]).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
}

export function listTypedFields(values: EntryFormValues, initialValues: EntryFormValues) {
  return listChangedFields(values, initialValues).filter((name) =>
    TYPED_FIELD_NAMES.includes(name),
  );
}
