import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { IconComponent } from '@/components';
import type { UnlockMethod } from '@/platform/appLock/deviceLock';

export const UNLOCK_METHODS: Record<UnlockMethod, { icon: IconComponent; description: string }> = {
  faceId: { icon: ScanFace, description: 'Face ID or passcode' },
  touchId: { icon: Fingerprint, description: 'Touch ID or passcode' },
  biometrics: { icon: Fingerprint, description: 'Biometrics or screen lock' },
  passcode: { icon: KeyRound, description: 'Your phone’s passcode' },
  none: { icon: KeyRound, description: 'Needs a passcode on this phone' },
};
