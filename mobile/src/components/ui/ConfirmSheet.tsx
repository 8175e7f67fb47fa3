import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { getErrorMessage } from '../../services/apiError';

interface ConfirmSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet cannot be dismissed while it runs, closes when it resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Sheet title={title} isLocked={confirmation.isPending} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {confirmation.error && <FieldError message={getErrorMessage(confirmation.error, t)} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button variant="neutral" label={t('common.cancel')} isDisabled={confirmation.isPending} onPress={onClose} />
    </Sheet>
  );
}
