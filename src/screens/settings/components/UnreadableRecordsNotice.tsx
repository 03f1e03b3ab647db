import { Notice } from '@/components';
import type { Services } from '@/services/services';
import { useQuery } from '@/stores/useQuery';

const countUnreadableRecords = (services: Services) =>
  services.diary.listUnreadableRecordKeys().length;

export function UnreadableRecordsNotice() {
  const recordCount = useQuery(countUnreadableRecords, ['unreadableRecords']);
  if (recordCount === 0) return null;
  const summary = recordCount === 1 ? '1 stored record was' : `${recordCount} stored records were`;
  return (
    <Notice
      kind="warning"
      title="Part of your diary could not be read"
      message={`${summary} damaged and set aside, so some entries or settings may be missing. Everything else is intact. Restoring a backup adds back the entries it contains.`}
    />
  );
}
