import type { Entry } from '@/domain/entries';
import type { EntryFormValues } from '@/domain/logging/formValues';
import type { Services } from '@/services/services';

type Fields = Partial<EntryFormValues>;

/** Opens the entry form as the sheet does, without a screen. `storedEntry` makes it an edit. */
export function openForm({ entry: entryService }: Services, fields: Fields, storedEntry?: Entry) {
  const draft = entryService.createDraft(storedEntry);
  const initialValues = storedEntry
    ? entryService.readValues(draft, storedEntry)
    : entryService.createNewValues({ type: fields.type });
  const values = { ...initialValues, ...fields };
  const schema = () => entryService.createSchema(draft, values.type);
  return {
    values,
    /** The message of each invalid field, by field name. */
    getErrors: () =>
      Object.fromEntries(
        schema()
          .safeParse(values)
          .error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
      ),
    listWarnings: () => entryService.listWarnings(draft, schema().parse(values)),
    saveForm: () => entryService.saveSubmission(draft, schema().parse(values)),
  };
}

/** The entries from a week before today to a week after it. */
export function listStoredEntries({ diary, time }: Services): Entry[] {
  const todayIndex = time.todayIndex.getState();
  return diary.listDayEntries(todayIndex - 7, todayIndex + 7);
}
