import type { Report } from '../../types/api';
import { createVerificationLink, revokeVerificationLink } from '../../types/api/sdk.gen';
import type { AccountData } from '../account';
import { queryKeys } from '../queryKeys';

function cacheLinkState({ queryClient }: AccountData, reportId: string, hasVerificationLink: boolean): void {
  queryClient.setQueryData<Report>(
    queryKeys.getReportKey(reportId),
    (report) => report && { ...report, hasVerificationLink },
  );
}

/** Creates the report's link if it has none. The URL stays the same until it is revoked. */
export async function obtainVerificationUrl(account: AccountData, reportId: string): Promise<string> {
  const { data } = await createVerificationLink({ path: { id: reportId } });
  cacheLinkState(account, reportId, true);
  return data.url;
}

export async function revokeVerificationUrl(account: AccountData, reportId: string): Promise<void> {
  await revokeVerificationLink({ path: { id: reportId } });
  cacheLinkState(account, reportId, false);
}
