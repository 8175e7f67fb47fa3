import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FlagReason, flagReasons, useModerationActions } from '../../hooks/moderation';
import { useToast } from '../../hooks/useToast';
import type { ModerationTarget } from '../../types/api';
import type { IconName } from '../../types/iconName';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';

const reasonIcons: Record<FlagReason, IconName> = {
  abusive: 'warning',
  personal_data: 'person',
  false_report: 'close-circle',
  spam: 'trash',
  other: 'ellipsis-horizontal',
};

/** A header icon that flags the screen's item or blocks its author. A block hides the item, so it leaves the screen. */
export function ModerationButton({ targetType, targetId }: ModerationTarget): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showError } = useToast();
  const { flagTarget, blockAuthor } = useModerationActions({ targetType, targetId });
  const [openSheet, setOpenSheet] = useState<'actions' | 'reasons' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actionItems: MenuItem[] = [
    {
      icon: 'flag',
      tone: 'warning',
      title: t(`moderation.flag.${targetType}`),
      subtitle: t('moderation.flagHint'),
      onPress: () => setOpenSheet('reasons'),
    },
    {
      icon: 'ban',
      tone: 'danger',
      title: t('moderation.block'),
      subtitle: t('moderation.blockHint'),
      onPress: () => setOpenSheet('block'),
    },
  ];

  const reasonItems = flagReasons.map((reason): MenuItem => ({
    icon: reasonIcons[reason],
    title: t(`moderation.reasons.${reason}`),
    onPress: () => void flagTarget(reason).then(() => showSuccess(t('moderation.flagged')), showError),
  }));

  async function confirmBlock(): Promise<void> {
    await blockAuthor();
    showSuccess(t('moderation.blocked'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton icon="flag-outline" label={t('moderation.title')} onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && <MenuSheet title={t('moderation.title')} items={actionItems} onClose={closeSheet} />}
      {openSheet === 'reasons' && (
        <MenuSheet title={t('moderation.reasonTitle')} items={reasonItems} onClose={closeSheet} />
      )}
      {openSheet === 'block' && (
        <ConfirmSheet
          isDestructive
          title={t('moderation.blockTitle')}
          message={t('moderation.blockMessage', { effect: t(`moderation.blockEffects.${targetType}`) })}
          confirmLabel={t('moderation.blockConfirm')}
          onConfirm={confirmBlock}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
