import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Card, Divider, PillButton, requestConfirmation, Text, useIsLargeText } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Medication } from '@/domain/catalog';
import type { Entry } from '@/domain/entries';
import { formatAge } from '@/domain/formatter';
import { formatUsualDose, listMedicationDoses } from '@/domain/logging/medications';
import { MINUTE_MS } from '@/domain/time';
import { CardHeading } from '@/screens/entry/components/CardHeading';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { summarizeEntry } from '@/screens/entry/entryMessages';
import type { Services } from '@/services/services';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useQuery } from '@/stores/useQuery';
import { useServiceState } from '@/stores/useServiceState';

const UNDO_TIMEOUT_MS = 2 * MINUTE_MS;

const queryTodayEntries = ({ diary, time }: Services) =>
  diary.listDayEntries(time.todayIndex.getState());

interface MedicationRowProps {
  medication: Medication;
  doses: Entry[];
  onLog: (dose: Entry) => void;
}

function MedicationRow({ medication, doses, onLog }: MedicationRowProps) {
  const { entry, time, adapters } = useServices();
  const formatter = useFormatter();
  const doseText = formatUsualDose(medication, formatter);
  const timesText = doses.map((dose) => formatter.formatTime(dose)).join(', ');
  const isTaken = doses.length > 0;

  function confirmRepeat(recentDose: Entry): Promise<boolean> {
    const ageText = formatAge(recentDose.timeMs, time.getNow().timeMs);
    return requestConfirmation({
      title: `Log ${medication.name} again?`,
      message: `You logged ${summarizeEntry(recentDose, formatter)} ${ageText}.`,
      confirmLabel: 'Log another dose',
    });
  }

  async function logDose() {
    const recentDose = entry.quickLog.findRecentDose(medication);
    if (recentDose && !(await confirmRepeat(recentDose))) return;
    const isLogged = attemptWrite(() => onLog(entry.quickLog.logUsualDose(medication)));
    adapters.haptics.playFeedback(isLogged ? 'success' : 'error');
  }

  return (
    <View className={useIsLargeText() ? 'gap-1' : 'flex-row items-center gap-2'}>
      <CardHeading
        {...(isTaken ? { icon: Check, tone: 'inRange' } : ENTRY_TYPE_APPEARANCE.medication)}
        title={medication.name}
        description={isTaken ? `Taken at ${timesText}` : 'Not logged today'}
      />
      <PillButton
        label={doseText}
        icon={Plus}
        tone="link"
        accessibilityLabel={`Log ${medication.name}, ${doseText}`}
        onPress={logDose}
      />
    </View>
  );
}

/** Not a toast, whose Undo would appear over the button of the next medication. */
function UndoButton({ dose }: { dose: Entry }) {
  const { diary } = useServices();
  const summary = summarizeEntry(dose, useFormatter());
  const nowMs = useNowMs();
  useAnnouncement(`${summary} logged`);
  if (nowMs - dose.timeMs >= UNDO_TIMEOUT_MS) return null;
  return (
    <PillButton
      label="Undo"
      icon={Undo}
      accessibilityLabel={`Undo ${summary}`}
      onPress={() => attemptWrite(() => diary.deleteEntries([dose]))}
    />
  );
}

/** The user's medications with today's doses. Renders nothing for someone without any. */
export function MedicationCard() {
  const medications = useServiceState(useServices().medications.items);
  const todayEntries = useQuery(queryTodayEntries, ['entries', 'day']);
  const [lastDoseId, setLastDoseId] = useState<string | null>(null);
  const lastDose = todayEntries.find(({ id }) => id === lastDoseId);
  if (medications.length === 0) return null;
  return (
    <Card testID="medications">
      <View className="-my-1.5 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Text variant="heading" role="heading">
          Medication
        </Text>
        {lastDose && <UndoButton dose={lastDose} />}
      </View>
      {medications.map((medication, index) => (
        <Fragment key={medication.id}>
          {index > 0 && <Divider />}
          <MedicationRow
            medication={medication}
            doses={listMedicationDoses(todayEntries, medication)}
            onLog={({ id }) => setLastDoseId(id)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
