import { useState } from 'react';

import { Button, Card, TextField } from '@/components';
import { COMPANION_APP_NAMES, type CompanionApp } from '@/domain/sensor';
import { useServices } from '@/stores/ServicesContext';

import { useConnectSource } from '../hooks/useConnectSource';

export function CompanionSetup({ app }: { app: CompanionApp }) {
  const { sensorState } = useServices();
  const connectSource = useConnectSource();
  const [secret, setSecret] = useState(() => {
    const selection = sensorState.selection.getState();
    return selection?.kind === app ? (selection.apiSecret ?? '') : '';
  });
  const appName = COMPANION_APP_NAMES[app];
  const connectApp = () => connectSource({ kind: app, apiSecret: secret.trim() || null });
  return (
    <>
      <Card>
        <TextField
          label="Web service secret"
          hint={`Leave this empty unless you set one in ${appName}.`}
          value={secret}
          onChangeText={setSecret}
          onSubmitEditing={connectApp}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry
          returnKeyType="done"
        />
      </Card>
      <Button label={`Connect to ${appName}`} onPress={connectApp} />
    </>
  );
}
