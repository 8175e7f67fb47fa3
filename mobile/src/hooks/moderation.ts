import { useQueryClient } from '@tanstack/react-query';

import { invalidateQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { ModerationTarget } from '../types/api';
import { createBlock, createFlag } from '../types/api/sdk.gen';

/** The keywords that the moderator reads. */
export const flagReasons = ['abusive', 'personal_data', 'false_report', 'spam', 'other'] as const;

export type FlagReason = (typeof flagReasons)[number];

interface ModerationActions {
  flagTarget(reason: FlagReason): Promise<void>;
  blockAuthor(): Promise<void>;
}

export function useModerationActions(target: ModerationTarget): ModerationActions {
  const queryClient = useQueryClient();
  return {
    async flagTarget(reason) {
      await createFlag({ body: { ...target, reason } });
    },
    async blockAuthor() {
      await createBlock({ body: target });
      const { appeals, contactRequests, matches, notifications, offers, reports } = queryKeys;
      void invalidateQueries(queryClient, [appeals, contactRequests, matches, notifications, offers, reports]);
    },
  };
}
