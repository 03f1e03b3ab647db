import { useWatch } from 'react-hook-form';

import type { Entry } from '@/domain/entries';
import type { EntryDraft } from '@/domain/logging/entryEdit';
import { useFormatter } from '@/stores/useFormatter';

import { ENTRY_TYPE_APPEARANCE } from '../entryAppearance';
import { summarizeEntry } from '../entryMessages';
import { useEntryFormContext } from '../hooks/useEntryForm';
import { AmountField } from './fieldParts';

/** Says that saving deletes `linkedEntry` while its field `name` is empty. */
function useRemovalHint(name: 'units' | 'glucose', linkedEntry?: Entry): string | undefined {
  const formatter = useFormatter();
  const text = useWatch({ control: useEntryFormContext().control, name });
  if (!linkedEntry || text.trim() !== '') return undefined;
  return `Saving removes ${summarizeEntry(linkedEntry, formatter)} from your diary`;
}

export function BolusField({ draft: { linked, storedEntry } }: { draft: EntryDraft }) {
  const formatter = useFormatter();
  const { insulinName } = useWatch({ control: useEntryFormContext().control, name: 'insulin' });
  const { bolus } = linked;
  const ownTimeText = bolus && bolus.timeMs !== storedEntry?.timeMs && formatter.formatTime(bolus);
  return (
    <AmountField
      name="units"
      label="Bolus"
      description={[insulinName, ownTimeText].filter(Boolean).join(' · ')}
      unit="u"
      hint={useRemovalHint('units', bolus)}
      {...ENTRY_TYPE_APPEARANCE.insulin}
    />
  );
}

export function FingerPrickField({ draft }: { draft: EntryDraft }) {
  return (
    <AmountField
      name="glucose"
      label="Finger prick"
      unit={useFormatter().glucoseUnitLabel}
      hint={useRemovalHint('glucose', draft.linked.fingerPrick)}
      {...ENTRY_TYPE_APPEARANCE.glucose}
    />
  );
}
