import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button, Card, Notice, Screen, TextField } from '@/components';
import { describePeriod } from '@/domain/statistics/descriptions';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { Footnote } from './components/Footnote';
import { PeriodSelector } from './components/PeriodSelector';
import { ReportContents } from './components/ReportContents';
import { useInsights } from './hooks/useInsights';

const MAX_NAME_LENGTH = 80;

export function ReportScreen() {
  const { report } = useServices();
  const formatter = useFormatter();
  const insights = useInsights();
  const [name, setName] = useState('');
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareReport() {
    setStatus('sharing');
    const isShared = await report.shareReport(insights, name);
    setStatus(isShared ? 'idle' : 'failed');
  }

  return (
    <Screen
      title="Report"
      footer={
        <>
          {status === 'failed' && (
            <Notice
              kind="error"
              title="The report could not be created"
              message="Check free storage and try again."
            />
          )}
          <Button
            icon={Share}
            label="Share PDF"
            isLoading={status === 'sharing'}
            onPress={shareReport}
          />
        </>
      }
    >
      <PeriodSelector />
      <Card>
        <TextField
          label="Name on the report (optional)"
          placeholder="Full name"
          value={name}
          onChangeText={setName}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Card>
      <ReportContents insights={insights} caption={describePeriod(insights.period, formatter)} />
      <Footnote>
        {`The PDF is made on this phone, for ${report.getPaper().name} paper. It contains health data, so share it only with people you trust.`}
      </Footnote>
    </Screen>
  );
}
