import { SettingsGroup, TabScreen } from '@/components';
import { AlertsSettingsRow } from '@/screens/alerts/AlertsSettingsRow';
import { DataSettingsRows } from '@/screens/data/DataSettingsRows';
import { LowTreatmentSettingsRow } from '@/screens/entry/LowTreatmentSettingsRow';
import { FoodsSettingsRow } from '@/screens/foods/FoodsSettingsRow';
import { HealthSettingsRow } from '@/screens/health/HealthSettingsRow';
import { LiveActivitySettingsRow } from '@/screens/liveStatus/LiveActivitySettingsRow';
import { AppLockSettingsRow } from '@/screens/lock/AppLockSettingsRow';
import { MedicationsSettingsRow } from '@/screens/medications/MedicationsSettingsRow';
import { PrivacySettingsRow } from '@/screens/privacy/PrivacySettingsRow';
import { RemindersSettingsRow } from '@/screens/reminders/RemindersSettingsRow';
import { SensorSettingsRow } from '@/screens/sensor/SensorSettingsRow';

import { AppSettingsRows } from './components/AppSettingsRows';
import { InsulinsSettingsRow, PersonalSettingsRows } from './components/PersonalSettingsRows';
import { UnreadableRecordsNotice } from './components/UnreadableRecordsNotice';

export function SettingsScreen() {
  return (
    <TabScreen title="Settings">
      <UnreadableRecordsNotice />
      <SettingsGroup title="You">
        <PersonalSettingsRows />
      </SettingsGroup>
      <SettingsGroup title="Sensor">
        <SensorSettingsRow />
        <AlertsSettingsRow />
        <LiveActivitySettingsRow />
      </SettingsGroup>
      <SettingsGroup title="Logging">
        <InsulinsSettingsRow />
        <MedicationsSettingsRow />
        <FoodsSettingsRow />
        <LowTreatmentSettingsRow />
        <RemindersSettingsRow />
      </SettingsGroup>
      <SettingsGroup title="Your data">
        <HealthSettingsRow />
        <DataSettingsRows />
      </SettingsGroup>
      <SettingsGroup title="App">
        <AppLockSettingsRow />
        <PrivacySettingsRow />
        <AppSettingsRows />
      </SettingsGroup>
    </TabScreen>
  );
}
