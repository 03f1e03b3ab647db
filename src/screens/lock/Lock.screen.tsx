import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { Button, IconTile, Logo, Notice, ScreenLayout, Text, useBackButton } from '@/components';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { UNLOCK_METHODS } from './unlockMethods';

/** What the app switcher shows while the app lock is enabled. */
export function PrivacyCover() {
  return (
    <View className="flex-1 items-center justify-center gap-5 bg-background">
      <Logo />
      <Text variant="title">Evenday</Text>
    </View>
  );
}

export function LockScreen() {
  const { appLock } = useServices();
  const { method, hasFailed } = useServiceState(appLock.state);

  // The keyboard would otherwise keep typing into the covered form.
  useEffect(() => Keyboard.dismiss(), []);
  // Without this, the back button would close a covered sheet or screen.
  useBackButton(() => BackHandler.exitApp());

  const footer = (
    <Button
      label="Unlock"
      icon={method ? UNLOCK_METHODS[method].icon : undefined}
      onPress={() => appLock.unlockApp()}
    />
  );
  return (
    <ScreenLayout footer={footer}>
      <View className="grow items-center justify-center gap-5 px-4 py-6">
        <IconTile icon={Lock} size="large" />
        <View className="max-w-full gap-2">
          <Text variant="title" role="heading" className="text-center">
            Evenday is locked
          </Text>
          <Text tone="muted" className="text-center">
            Readings and alerts are not paused.
          </Text>
        </View>
      </View>
      {hasFailed && (
        <Notice
          kind="error"
          message="Your phone could not confirm that it is you. Try again, or use your passcode."
        />
      )}
    </ScreenLayout>
  );
}
