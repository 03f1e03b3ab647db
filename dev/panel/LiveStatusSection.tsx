import { useReducer, useState } from 'react';

import { SnapshotPreview } from '@/screens/liveStatus/SnapshotPreview';
import { useNowMs } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  type PanelSectionProps,
  PanelText,
} from './controls';

const UNLOCK_METHODS = ['faceId', 'touchId', 'biometrics', 'passcode', 'none'] as const;
const PROMPT_RESULTS = ['success', 'cancelled', 'failed'] as const;

/** Returns a function that changes a fake, renders the section again and refreshes the services. */
function useChangeFake({ services }: PanelSectionProps) {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  return <Fake extends object>(fake: Fake, changes: Partial<Fake>) => {
    Object.assign(fake, changes);
    renderAgain();
    return Promise.all([services.liveStatus.refresh(), services.appLock.refresh()]);
  };
}

function LockScreenSection(props: PanelSectionProps) {
  const { liveActivity } = props.fakes;
  const changeFake = useChangeFake(props);
  const glucose = useServiceState(liveActivity.content);
  const nowMs = useNowMs();

  function toggleAllowed() {
    liveActivity.dismissActivity();
    return changeFake(liveActivity, { isAllowed: !liveActivity.isAllowed });
  }

  return (
    <PanelSection title="Lock screen">
      {glucose ? (
        <SnapshotPreview label="Lock screen" glucose={glucose} nowMs={nowMs} />
      ) : (
        <PanelText>No live activity</PanelText>
      )}
      <PanelRow>
        <PanelButton label="Dismiss activity" onPress={() => liveActivity.dismissActivity()} />
        <PanelButton
          label="Allowed by the system"
          isSelected={liveActivity.isAllowed}
          onPress={toggleAllowed}
        />
      </PanelRow>
    </PanelSection>
  );
}

function WatchSection(props: PanelSectionProps) {
  const { watchLink } = props.fakes;
  const changeFake = useChangeFake(props);
  const snapshot = useServiceState(watchLink.content);
  const nowMs = useNowMs();
  const [isJsonVisible, setIsJsonVisible] = useState(false);
  const json = JSON.stringify(snapshot);
  const byteCount = new TextEncoder().encode(json).length;

  return (
    <PanelSection title="Watch">
      <SnapshotPreview label="Watch" glucose={snapshot?.glucose ?? null} nowMs={nowMs} />
      <PanelText>
        Snapshot of {byteCount} bytes · {watchLink.countRemaining()} priority transfers left today
      </PanelText>
      <PanelRow>
        <PanelButton
          label="Watch available"
          isSelected={watchLink.isAvailable}
          onPress={() => changeFake(watchLink, { isAvailable: !watchLink.isAvailable })}
        />
        <PanelButton
          label="Snapshot JSON"
          isSelected={isJsonVisible}
          onPress={() => setIsJsonVisible(!isJsonVisible)}
        />
      </PanelRow>
      {isJsonVisible && <PanelText>{json}</PanelText>}
    </PanelSection>
  );
}

function AuthenticationSection(props: PanelSectionProps) {
  const { deviceLock } = props.fakes;
  const changeFake = useChangeFake(props);
  return (
    <PanelSection title="Authentication">
      <PanelChoice
        label="Set up on the phone"
        options={UNLOCK_METHODS}
        value={deviceLock.method}
        onChange={(method) => changeFake(deviceLock, { method })}
      />
      <PanelChoice
        label="Result of each prompt"
        options={PROMPT_RESULTS}
        value={deviceLock.promptResult}
        onChange={(promptResult) => changeFake(deviceLock, { promptResult })}
      />
    </PanelSection>
  );
}

export function LiveStatusSection(props: PanelSectionProps) {
  return (
    <>
      <LockScreenSection {...props} />
      <WatchSection {...props} />
      <AuthenticationSection {...props} />
    </>
  );
}
