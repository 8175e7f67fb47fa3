import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from '../components/contacts/ContactButton';
import { MatchContent } from '../components/matches/MatchContent';
import { ModerationButton } from '../components/moderation/ModerationButton';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Skeleton } from '../components/ui/Skeleton';
import { useMatch } from '../hooks/matches';
import { useMarkNotificationsRead } from '../hooks/notifications';

export function MatchDetailScreen({ route }: StaticScreenProps<{ matchId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useMatch(route.params.matchId);
  const match = query.data;
  useMarkNotificationsRead(route.params.matchId);
  return (
    <Screen>
      <ScreenHeader
        title={t('match.title')}
        trailing={match && <ModerationButton targetType="match" targetId={match.id} />}
      />
      <ScrollContent onRefresh={query.refetch}>
        {match ? (
          <MatchContent match={match} />
        ) : (
          <QueryFallback
            query={query}
            goneTitle={t('match.goneTitle')}
            skeleton={<Skeleton cards={['cover', 'icon']} />}
          />
        )}
      </ScrollContent>
      {match && (
        <ScreenFooter>
          <ContactButton subject={{ matchId: match.id }} contactRequestId={match.contactRequestId} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
