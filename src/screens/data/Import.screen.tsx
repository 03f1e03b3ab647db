import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';

import { Button } from '@/components';
import { showTab, useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useServiceState } from '@/stores/useServiceState';

import { DateOrderChoice } from './components/DateOrderChoice';
import { HeadlineCard } from './components/HeadlineCard';
import { ImportPreview } from './components/ImportPreview';
import { ImportSources } from './components/ImportSources';
import { PastImports } from './components/PastImports';
import { TaskScreen } from './components/TaskScreen';
import { describeAdditions } from './formatting';
import { useImportFlow } from './hooks/useImportFlow';

function FinishButton() {
  const navigation = useAppNavigation();
  const isOnboarding = useServiceState(useServices().profile.state) === null;
  return isOnboarding ? (
    <Button label="Continue" onPress={() => navigation.goBack()} />
  ) : (
    <Button label="See Insights" onPress={() => showTab('Insights')} />
  );
}

export function ImportScreen() {
  const formatter = useFormatter();
  const { task, step, chooseFile, previewFile, canApplyImport, applyImport, undoImport } =
    useImportFlow();

  const footer =
    step.name === 'start' ? (
      <Button label="Choose a file" onPress={chooseFile} />
    ) : (
      <>
        {step.name === 'preview' && canApplyImport(step.plan) && (
          <Button label="Import" onPress={() => applyImport(step.plan)} />
        )}
        {step.name === 'done' && <FinishButton />}
        <Button variant="ghost" label="Choose another file" onPress={chooseFile} />
      </>
    );

  return (
    <TaskScreen title="Import history" task={task} footer={footer}>
      {step.name === 'start' && (
        <>
          {!task.notice && (
            <HeadlineCard
              icon={Download}
              title="Bring your history with you"
              message="Check what a file adds before you import it. You can undo it later."
            />
          )}
          <PastImports onUndo={undoImport} />
          <ImportSources />
        </>
      )}
      {step.name === 'dateOrder' && (
        <DateOrderChoice
          question={step.question}
          onChoose={(order) => previewFile(step.file, order)}
        />
      )}
      {step.name === 'preview' && <ImportPreview plan={step.plan} fileName={step.fileName} />}
      {step.name === 'done' && (
        <>
          <HeadlineCard
            icon={CircleCheck}
            tone="inRange"
            title="Import complete"
            message={describeAdditions(step.newCounts, formatter)}
          />
          <PastImports onUndo={undoImport} />
        </>
      )}
    </TaskScreen>
  );
}
