import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { OfferStatus, OwnOffer } from '../../types/api';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { describeVehicle, vehicleIcons } from '../../utils/vehicles';
import { ExpandableText } from '../ui/ExpandableText';
import { Pill, type PillProps } from '../ui/Pill';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';
import { WrapRow } from '../ui/WrapRow';

const PREVIEW_LINE_COUNT = 3;

const statusPills: Record<OfferStatus, Omit<PillProps, 'label'>> = {
  offered: { icon: 'checkmark', tone: 'primary' },
  acknowledged: { icon: 'heart', tone: 'success' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
};

function StatementText({ statement, isPreview }: { statement: string | null; isPreview: boolean }): ReactNode {
  const { t } = useTranslation();
  if (statement === null) {
    return <Text color="textSecondary">{t('offers.own.erased')}</Text>;
  }
  return isPreview ? <Text numberOfLines={PREVIEW_LINE_COUNT}>{statement}</Text> : <ExpandableText text={statement} />;
}

interface OwnOfferCardProps {
  offer: OwnOffer;
  /** Follows the statement. */
  children?: ReactNode;
  /** A pressable card shows only the first lines of the statement. */
  onPress?(): void;
}

export function OwnOfferCard({ offer, children, onPress }: OwnOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatApproximateTime } = useTimeFormatter();
  const { appeal, statement, status } = offer;
  return (
    <TitledCard
      icon={vehicleIcons[appeal.vehicleType]}
      title={describeVehicle(appeal, t)}
      subtitle={formatApproximateTime(toPhoneTimestamp(appeal.occurredAt))}
      onPress={onPress}
    >
      <StatementText statement={statement} isPreview={onPress !== undefined} />
      {children}
      <WrapRow>
        <Pill label={t(`offers.own.statuses.${status}`)} {...statusPills[status]} />
        {!appeal.isOpen && <Pill label={t('report.statuses.closed')} />}
      </WrapRow>
    </TitledCard>
  );
}
