import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { Button, Notice, SettingsGroup, SettingsLinkRow } from '@/components';
import { HEALTH_STORE_NAMES } from '@/domain/health';
import type { HealthResult, HealthSourceApp } from '@/platform/health/healthStore';
import { useServices } from '@/stores/ServicesContext';

import { useConnectSource } from '../hooks/useConnectSource';
import { HealthLimitNotice } from './HealthLimitNotice';

type AppsResult = HealthResult<HealthSourceApp[]>;

/** Explains why no app is listed. */
function NoAppsNotice({ status }: { status: AppsResult['status'] }) {
  const { adapters, sensor } = useServices();
  const storeName = HEALTH_STORE_NAMES[adapters.operatingSystem];
  const action = {
    label: 'Open settings',
    onPress: () => void sensor.openPermissionSettings('health'),
  };
  switch (status) {
    // HealthKit answers a refused read with no data, so this wording covers a refusal too.
    case 'ok':
      return (
        <Notice
          kind="warning"
          title="No glucose found"
          message={`No app has shared glucose in the last 30 days, or Evenday isn’t allowed to read it in ${storeName}.`}
          action={action}
        />
      );
    case 'denied':
      return (
        <Notice
          kind="error"
          title="No access to blood glucose"
          message={`Allow Evenday to read blood glucose in ${storeName}.`}
          action={action}
        />
      );
    case 'unavailable':
      return <Notice kind="error" message={`${storeName} isn’t available on this phone.`} />;
    default:
      return <Notice kind="error" message={`${storeName} couldn’t be read. Try again.`} />;
  }
}

export function HealthSetup() {
  const { sensor } = useServices();
  const connectSource = useConnectSource();
  const [result, setResult] = useState<AppsResult | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const apps = result?.status === 'ok' ? result.value : [];

  async function findApps() {
    setIsLoading(true);
    setResult(await sensor.listHealthApps());
    setIsLoading(false);
  }

  return (
    <>
      <HealthLimitNotice />
      {apps.length > 0 && (
        <SettingsGroup title="Read glucose from">
          {apps.map(({ id, name }) => (
            <SettingsLinkRow
              key={id}
              icon={Smartphone}
              iconTone="link"
              title={name}
              description="Tap to connect"
              onPress={() => connectSource({ kind: 'health', appId: id, name })}
            />
          ))}
        </SettingsGroup>
      )}
      {result && apps.length === 0 && <NoAppsNotice status={result.status} />}
      <Button
        label={result ? 'Look again' : 'Find my sensor’s app'}
        variant={apps.length > 0 ? 'secondary' : 'primary'}
        isLoading={isLoading}
        onPress={findApps}
      />
    </>
  );
}
