import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Apple from 'lucide-react-native/icons/apple';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';

import { Notice, SettingsGroup, SettingsRow, SettingsSwitchRow } from '@/components';
import { Formatter } from '@/domain/formatter';
import type { Profile } from '@/domain/profile';
import type { RestorePreview } from '@/services/backup.service';
import { useFormatter } from '@/stores/useFormatter';

import { CountRow, RecordCountRows } from './CountRows';
import { FileCard } from './FileCard';

interface RestoreSummaryProps {
  preview: RestorePreview;
  shouldRestoreSettings: boolean;
  onRestoreSettingsChange: (shouldRestoreSettings: boolean) => void;
}

/** Names the alert levels, because restoring them changes when the phone warns. */
function describeSettings(profile: Profile, { locale }: Formatter): string {
  const formatter = new Formatter(locale, profile);
  const formatLevels = (lowMmol: number, highMmol: number, separator: string) =>
    formatter.formatGlucose(lowMmol) + separator + formatter.formatGlucose(highMmol);
  return [
    `Type ${profile.diabetesType}`,
    `target ${formatLevels(profile.targetLowMmol, profile.targetHighMmol, '–')} ${formatter.glucoseUnitLabel}`,
    profile.alertsOn
      ? `alerts below ${formatLevels(profile.alertLowMmol, profile.alertHighMmol, ' and above ')}`
      : 'alerts off',
  ].join(', ');
}

function SettingsChoice({
  preview,
  shouldRestoreSettings,
  onRestoreSettingsChange,
}: RestoreSummaryProps) {
  const formatter = useFormatter();
  const { profile, settingsComparison } = preview;
  if (!profile || settingsComparison === 'same') return null;
  const description = describeSettings(profile, formatter);
  return (
    <SettingsGroup title="Settings">
      {settingsComparison === 'noneStored' ? (
        <SettingsRow title="Your profile and thresholds" description={description} />
      ) : (
        <SettingsSwitchRow
          title="Use the backup’s settings"
          description={description}
          value={shouldRestoreSettings}
          onValueChange={onRestoreSettingsChange}
        />
      )}
    </SettingsGroup>
  );
}

export function RestoreSummary(props: RestoreSummaryProps) {
  const formatter = useFormatter();
  const { preview } = props;
  const { insulins, foods, medications, reminders } = preview.listItemCounts;
  return (
    <>
      <FileCard
        icon={ArchiveRestore}
        title="Evenday backup"
        detail={`Made on ${formatter.formatDate(preview.createdDayIndex, 'dayMonthYear')}`}
        fileName={preview.file.name}
      />
      <SettingsChoice {...props} />
      {preview.hasAdditions ? (
        <SettingsGroup title="Will be added">
          <RecordCountRows counts={preview.newCounts} />
          <CountRow
            icon={Pencil}
            iconTone="muted"
            title="Newer edits"
            count={preview.updatedEntryCount}
          />
          <CountRow icon={Syringe} iconTone="muted" title="Your insulins" count={insulins} />
          <CountRow icon={Apple} iconTone="muted" title="Saved foods" count={foods} />
          <CountRow icon={Pill} iconTone="muted" title="Your medications" count={medications} />
          <CountRow icon={AlarmClock} iconTone="muted" title="Reminders" count={reminders} />
        </SettingsGroup>
      ) : (
        <Notice title="Nothing new" message="This backup adds no readings or entries." />
      )}
      {preview.unchangedCount > 0 && (
        <SettingsGroup title="Stays as it is">
          <CountRow
            title="Readings and entries"
            description="Already here, or edited or deleted since"
            count={preview.unchangedCount}
          />
        </SettingsGroup>
      )}
    </>
  );
}
