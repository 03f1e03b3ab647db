import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, Notice, ScreenLayout, Text, type IconComponent } from '@/components';

interface RecoveryLayoutProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** False when the services keep running behind this screen. */
  areAlertsStopped: boolean;
  /** The actions. */
  children: ReactNode;
}

export function RecoveryLayout(props: RecoveryLayoutProps) {
  const { icon, title, message, areAlertsStopped, children } = props;
  return (
    <ScreenLayout>
      <View className="grow justify-center gap-4 py-6">
        <View className="items-center gap-3 px-2">
          <IconTile icon={icon} size="large" />
          <Text variant="title" role="heading" className="text-center">
            {title}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        </View>
        {areAlertsStopped && (
          <Notice
            kind="warning"
            message="Evenday cannot send glucose alerts until your diary opens. Rely on your sensor’s own app or your meter."
          />
        )}
        <View className="gap-2 pt-2">{children}</View>
      </View>
    </ScreenLayout>
  );
}
