import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, IconTile, Notice, Text } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { useServices } from '@/stores/ServicesContext';

import type { HealthStatus } from '../hooks/useHealthStatus';

interface AccessCardProps {
  status: HealthStatus;
  settingsPath: string;
  onOpenSettings: () => void;
}

/** Explains missing access. It is absent while every metric that is switched on works. */
export function AccessCard({ status, settingsPath, onOpenSettings }: AccessCardProps) {
  const { health } = useServices();
  // The system shows its prompt only once or twice; afterwards only its settings can grant access.
  const [hasPrompted, setHasPrompted] = useState(false);
  const { readMetrics, readStatuses, deniedReadMetrics, deniedWriteMetrics } = status;
  const openAction = { label: `Open ${health.storeName}`, onPress: onOpenSettings };

  async function requestAccess() {
    await health.requestAccess();
    setHasPrompted(true);
  }

  if (deniedReadMetrics.length + deniedWriteMetrics.length === 0) {
    if (!readMetrics.some((metric) => readStatuses[metric] === 'silent')) return null;
    const message = `Either nothing is recorded, or Evenday is not allowed to read it. ${settingsPath} To hide a card on Today, switch it off below.`;
    return <Notice title="Some data is not arriving" message={message} action={openAction} />;
  }

  const isNothingReadable =
    readMetrics.length > 0 && deniedReadMetrics.length === readMetrics.length;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Heart} />
        <Text variant="heading" role="heading" className="flex-1">
          {isNothingReadable ? 'Access is off' : 'Some access is missing'}
        </Text>
      </View>
      <Text tone="muted">
        {hasPrompted
          ? `Access is still off. ${settingsPath}`
          : 'Evenday needs your permission for what is switched on below. Your diary works without it.'}
      </Text>
      {hasPrompted ? (
        <Button {...openAction} />
      ) : (
        <Button label="Allow access" onPress={requestAccess} />
      )}
      {isNothingReadable && (
        <Button
          variant="secondary"
          label="Hide health cards"
          onPress={() => attemptWrite(() => health.disableReading())}
        />
      )}
    </Card>
  );
}
