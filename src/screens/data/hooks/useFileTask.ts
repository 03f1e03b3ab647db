import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { hideToast, requestConfirmation } from '@/components';
import { FileRefusal } from '@/formats/text/fileRefusal';
import type { PickedFile } from '@/platform/files/fileAccess';
import { TaskCancellation, type TaskOptions } from '@/services/files/longTask';
import { useServices } from '@/stores/ServicesContext';

export interface TaskDescription {
  /** Shown above the progress bar. */
  title: string;
  /** Shown after an error that is not a refusal of the file. */
  failureMessage: string;
  /** Shown after a cancellation, when part of the work remains. */
  cancellationMessage?: string;
}

export interface TaskNotice {
  kind: 'info' | 'warning' | 'error';
  title?: string;
  message: string;
}

export const READ_FAILURE_MESSAGE =
  'The file could not be opened. Save it to this phone and try again.';

/** Runs one long task at a time for a screen, with its progress, cancellation and error message. */
export function useFileTask() {
  const { adapters } = useServices();
  const navigation = useNavigation();
  const [running, setRunning] = useState<{ title: string; progress: number } | null>(null);
  const [notice, setNotice] = useState<TaskNotice | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isPickerOpenRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  usePreventRemove(running !== null, async ({ data }) => {
    const shouldStop = await requestConfirmation({
      title: 'Stop before it has finished?',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
    });
    if (shouldStop) navigation.dispatch(data.action);
  });

  function showError(error: unknown, description: Omit<TaskDescription, 'title'>): void {
    const { failureMessage, cancellationMessage } = description;
    if (error instanceof TaskCancellation) {
      setNotice(cancellationMessage ? { kind: 'warning', message: cancellationMessage } : null);
    } else if (error instanceof FileRefusal) {
      setNotice({ kind: 'error', title: 'This file cannot be used', message: error.message });
    } else {
      adapters.logError('file task', error);
      setNotice({ kind: 'error', message: failureMessage });
    }
  }

  /** Resolves to null when the task fails or is cancelled, or when another one is running. */
  async function runTask<Value>(
    description: TaskDescription,
    performWork: (options: TaskOptions) => Promise<Value>,
  ): Promise<{ value: Value } | null> {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    const { title } = description;
    setNotice(null);
    setRunning({ title, progress: 0 });
    const onProgress = (fraction: number) => {
      const progress = Math.floor(fraction * 100) / 100;
      setRunning((current) => (current?.progress === progress ? current : { title, progress }));
    };
    try {
      return { value: await performWork({ signal: controller.signal, onProgress }) };
    } catch (error) {
      showError(error, description);
      return null;
    } finally {
      controllerRef.current = null;
      setRunning(null);
    }
  }

  async function pickFile(): Promise<PickedFile | null> {
    if (isPickerOpenRef.current) return null;
    isPickerOpenRef.current = true;
    // A remaining toast would cover the upper footer button of the file's preview.
    hideToast();
    try {
      return await adapters.fileAccess.pickFile();
    } catch (error) {
      showError(error, { failureMessage: READ_FAILURE_MESSAGE });
      return null;
    } finally {
      isPickerOpenRef.current = false;
    }
  }

  const cancelTask = () => controllerRef.current?.abort();
  return { running, notice, setNotice, runTask, cancelTask, pickFile };
}

export type FileTask = ReturnType<typeof useFileTask>;
