import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Notice, ProgressBar, Screen, Text, ValueText } from '@/components';

import type { FileTask } from '../hooks/useFileTask';

interface TaskScreenProps {
  title: string;
  task: FileTask;
  footer: ReactNode;
  children: ReactNode;
}

/** Shows the progress of `task` in place of its content, and then the task's notice above it. */
export function TaskScreen({ title, task, footer, children }: TaskScreenProps) {
  const { running, notice, cancelTask } = task;
  if (!running) {
    return (
      <Screen title={title} footer={footer}>
        {notice && <Notice {...notice} />}
        {children}
      </Screen>
    );
  }
  // The key resets the scroll position, so that a notice is visible when the content returns.
  return (
    <Screen
      key="progress"
      title={title}
      footer={<Button variant="secondary" label="Cancel" onPress={cancelTask} />}
    >
      <Card>
        <View>
          <Text variant="heading" role="heading">
            {running.title}
          </Text>
          <ValueText
            variant="display"
            value={String(Math.round(running.progress * 100))}
            unit="%"
          />
        </View>
        <ProgressBar progress={running.progress} accessibilityLabel={running.title} />
        <Text variant="caption">Keep Evenday open until it has finished.</Text>
      </Card>
    </Screen>
  );
}
