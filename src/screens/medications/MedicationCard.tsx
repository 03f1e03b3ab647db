import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { View } from 'react-native';

import {
  Card,
  Divider,
  PillButton,
  requestConfirmation,
  showToast,
  Text,
  useIsLargeText,
} from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { Medication } from '@/domain/catalog';
import type { Entry } from '@/domain/entries';
import { formatAge } from '@/domain/formatter';
import { formatUsualDose, listMedicationDoses } from '@/domain/logging/medications';
import { CardHeading } from '@/screens/entry/components/CardHeading';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { summarizeEntry } from '@/screens/entry/entryMessages';
import type { Services } from '@/services/services';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useQuery } from '@/stores/useQuery';
import { useServiceState } from '@/stores/useServiceState';

const queryTodayEntries = ({ diary, time }: Services) =>
  diary.listDayEntries(time.todayIndex.getState());

function MedicationRow({ medication, doses }: { medication: Medication; doses: Entry[] }) {
  const { entry, diary, time, adapters } = useServices();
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
    const isLogged = attemptWrite(() => {
      const dose = entry.quickLog.logUsualDose(medication);
      const undoDose = () => attemptWrite(() => diary.deleteEntries([dose]));
      showToast({
        message: `${medication.name} logged`,
        action: { label: 'Undo', onPress: undoDose },
      });
    });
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

/** The user's medications with today's doses. Renders nothing for someone without any. */
export function MedicationCard() {
  const medications = useServiceState(useServices().medications.items);
  const todayEntries = useQuery(queryTodayEntries, ['entries', 'day']);
  if (medications.length === 0) return null;
  return (
    <Card testID="medications">
      <Text variant="heading" role="heading">
        Medication
      </Text>
      {medications.map((medication, index) => (
        <Fragment key={medication.id}>
          {index > 0 && <Divider />}
          <MedicationRow
            medication={medication}
            doses={listMedicationDoses(todayEntries, medication)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
