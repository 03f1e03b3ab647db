import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

import { useBackupStatus } from './hooks/useBackupStatus';

export function DataSettingsRows() {
  const navigation = useAppNavigation();
  const { summary, isDue, hasBackup } = useBackupStatus();
  return (
    <>
      <SettingsLinkRow
        icon={Download}
        title="Import history"
        description="Dexcom, Libre, mySugr, Nightscout"
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsLinkRow
        icon={Share}
        title="Export CSV"
        onPress={() => navigation.navigate('Export')}
      />
      <SettingsLinkRow
        icon={Archive}
        title="Back up"
        description={isDue && hasBackup ? `${summary} · time for a new one` : summary}
        descriptionTone={isDue ? 'high' : undefined}
        onPress={() => navigation.navigate('Backup')}
      />
      <SettingsLinkRow
        icon={ArchiveRestore}
        title="Restore from backup"
        onPress={() => navigation.navigate('Restore')}
      />
      <SettingsLinkRow
        icon={Trash}
        title="Erase all data"
        titleTone="danger"
        onPress={() => navigation.navigate('Erase')}
      />
    </>
  );
}
