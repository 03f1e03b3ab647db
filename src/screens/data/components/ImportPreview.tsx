import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Notice, SettingsGroup } from '@/components';
import { IMPORT_FORMAT_LABELS } from '@/domain/imports';
import { GLUCOSE_UNIT_LABELS } from '@/domain/units';
import { describeFirstSkippedRow, SKIP_REASONS } from '@/formats/import/parsedFile';
import type { ImportPlan } from '@/services/files/importPlan';
import { useFormatter } from '@/stores/useFormatter';

import { formatPeriod } from '../formatting';
import { CountRow, RecordCountRows } from './CountRows';
import { FileCard } from './FileCard';

export function ImportPreview({ plan, fileName }: { plan: ImportPlan; fileName: string }) {
  const formatter = useFormatter();
  const { format, skippedRows, duplicateCount } = plan;
  const hasOwnOffsets = format === 'nightscout' || format === 'evenday';
  return (
    <>
      <FileCard
        icon={FileSpreadsheet}
        title={IMPORT_FORMAT_LABELS[format]}
        detail={`${formatPeriod(plan, formatter)} · ${GLUCOSE_UNIT_LABELS[plan.unit]}`}
        fileName={fileName}
      />
      {skippedRows.some(({ reason }) => SKIP_REASONS[reason].isFault) && (
        <Notice
          kind="warning"
          message="Part of this file cannot be used. The reasons are listed below."
        />
      )}
      {plan.days.length === 0 ? (
        <Notice title="Nothing new" message="This file adds nothing to your diary." />
      ) : (
        <SettingsGroup
          title="Will be added"
          footer={hasOwnOffsets ? undefined : 'Times are read in this phone’s time zone.'}
        >
          <RecordCountRows counts={plan.newCounts} />
        </SettingsGroup>
      )}
      {(duplicateCount > 0 || skippedRows.length > 0) && (
        <SettingsGroup title="Will be left out">
          <CountRow
            title="Duplicates"
            description="Already in your diary, deleted or repeated"
            count={duplicateCount}
          />
          {skippedRows.map((skipped) => (
            <CountRow
              key={skipped.reason}
              title={SKIP_REASONS[skipped.reason].label}
              description={`First in ${describeFirstSkippedRow(skipped, format)}`}
              descriptionTone={SKIP_REASONS[skipped.reason].isFault ? 'high' : undefined}
              count={skipped.count}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
