import { useState } from 'react';

import { requestConfirmation, showToast } from '@/components';
import { formatCount } from '@/domain/formatter';
import { type ImportRecord, listOverlappingImports, type RecordCounts } from '@/domain/imports';
import type { DateOrderQuestion } from '@/formats/import/parseOptions';
import type { DateOrder } from '@/formats/text/dates';
import type { PickedFile } from '@/platform/files/fileAccess';
import type { ImportPlan } from '@/services/files/importPlan';
import { useServices } from '@/stores/ServicesContext';

import { READ_FAILURE_MESSAGE, useFileTask } from './useFileTask';

type ImportStep =
  | { name: 'start' }
  | { name: 'dateOrder'; file: PickedFile; question: DateOrderQuestion }
  | { name: 'preview'; fileName: string; plan: ImportPlan }
  | { name: 'done'; newCounts: RecordCounts };

const READ_TASK = { title: 'Reading the file', failureMessage: READ_FAILURE_MESSAGE };

const IMPORT_TASK = {
  title: 'Importing',
  failureMessage:
    'The import stopped because it could not be saved. Check free storage, then import the same file again to finish.',
  cancellationMessage:
    'The import was stopped. Import the same file again to finish, or undo it below.',
};

const UNDO_TASK = {
  title: 'Undoing the import',
  failureMessage: 'The import could not be undone completely. Check free storage and try again.',
  cancellationMessage: 'Part of the import is still in your diary. Undo it again to finish.',
};

function describeUndo(overlappingImportCount: number): string {
  const effect =
    overlappingImportCount > 0
      ? `It overlaps ${formatCount(overlappingImportCount, 'later import')}, so the days they share are removed too. Import the later file again to get them back.`
      : 'Everything it added is removed, even if another file or a backup has it too.';
  return `${effect} Entries that you have edited are kept.`;
}

export function useImportFlow() {
  const { fileImport } = useServices();
  const task = useFileTask();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  async function previewFile(file: PickedFile, dateOrder?: DateOrder): Promise<void> {
    setStep({ name: 'start' });
    const result = await task.runTask(READ_TASK, (options) =>
      fileImport.previewImport(file, { ...options, dateOrder }),
    );
    if (!result) return;
    setStep(
      result.value.status === 'planned'
        ? { name: 'preview', fileName: file.name, plan: result.value.plan }
        : { name: 'dateOrder', file, question: result.value.question },
    );
  }

  async function chooseFile(): Promise<void> {
    const file = await task.pickFile();
    if (file) await previewFile(file);
  }

  /** An import that stopped after its last day has nothing to add, and still has to be completed. */
  function canApplyImport({ days, importId }: ImportPlan): boolean {
    const history = fileImport.history.getState();
    return days.length > 0 || history.some(({ id, isComplete }) => id === importId && !isComplete);
  }

  async function applyImport(plan: ImportPlan): Promise<void> {
    const result = await task.runTask(IMPORT_TASK, (options) =>
      fileImport.applyImport(plan, options),
    );
    setStep(result ? { name: 'done', newCounts: plan.newCounts } : { name: 'start' });
  }

  async function undoImport(record: ImportRecord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Undo the import from ${record.name}?`,
      message: describeUndo(listOverlappingImports(fileImport.history.getState(), record).length),
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setStep({ name: 'start' });
    const result = await task.runTask(UNDO_TASK, (options) =>
      fileImport.undoImport(record, options),
    );
    if (result) showToast({ message: 'Import undone' });
  }

  return { task, step, chooseFile, previewFile, canApplyImport, applyImport, undoImport };
}
