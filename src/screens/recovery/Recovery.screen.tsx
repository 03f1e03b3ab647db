import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import KeyRound from 'lucide-react-native/icons/key-round';

import { Button, requestConfirmation, showToast } from '@/components';
import { OverlayHost } from '@/components/OverlayHost';
import type { Application } from '@/services/application';

import { RecoveryLayout } from './RecoveryLayout';

const STARTUP_PROBLEMS = {
  keyUnavailable: {
    icon: KeyRound,
    title: 'Your diary cannot be unlocked',
    message:
      'The key that protects your diary is not available on this phone right now. Your entries have not been changed. Restart and unlock your phone, then try again.',
  },
  newerSchema: {
    icon: CircleArrowUp,
    title: 'Update Evenday to continue',
    message:
      'Your diary was saved by a newer version of Evenday. It has not been changed, and it will open once you update the app.',
  },
  failed: {
    icon: CircleAlert,
    title: 'Your diary could not be opened',
    message:
      'Nothing has been deleted. Check that your phone has free storage space, then try again.',
  },
};

interface RecoveryScreenProps {
  application: Application;
  problem: keyof typeof STARTUP_PROBLEMS;
}

export function RecoveryScreen({ application, problem }: RecoveryScreenProps) {
  async function retryOpening() {
    if (await application.openDiary()) return;
    showToast({ kind: 'error', message: 'Your diary still cannot be opened.' });
  }

  async function startNewDiary() {
    const isConfirmed = await requestConfirmation({
      title: 'Start a new diary?',
      message: 'Your earlier entries will not appear in it. You can restore a backup afterwards.',
      confirmLabel: 'Start new diary',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await application.startNewDiary();
    } catch (error) {
      application.adapters.logError('start new diary', error);
      showToast({ kind: 'error', message: 'A new diary could not be started. Try again.' });
    }
  }

  return (
    <OverlayHost>
      <RecoveryLayout {...STARTUP_PROBLEMS[problem]} areAlertsStopped>
        <Button label="Try again" onPress={retryOpening} />
        {problem === 'keyUnavailable' && (
          <Button label="Start a new diary" variant="ghost" onPress={startNewDiary} />
        )}
      </RecoveryLayout>
    </OverlayHost>
  );
}
