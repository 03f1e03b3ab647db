import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { LockScreen, PrivacyCover } from './Lock.screen';

/** Covers `children` without unmounting them, so an open sheet or a half-filled form survives. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered } = useServiceState(useServices().appLock.state);
  const isHidden = isLocked || isCovered;
  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={isHidden} className="flex-1">
        {children}
      </View>
      {isHidden && (
        <View aria-modal role="dialog" aria-label="App lock" className="absolute inset-0">
          {isLocked ? <LockScreen /> : <PrivacyCover />}
        </View>
      )}
    </View>
  );
}
