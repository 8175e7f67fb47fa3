import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/useCopyText';
import { useAdapters } from '../../hooks/useServices';
import { ListRow } from '../ui/ListRow';

/** Starts an e-mail to the operator, or copies the address on a phone without a mail app. */
export function OperatorContactRow(): ReactNode {
  const { t } = useTranslation();
  const { configuration, linking } = useAdapters();
  const copyText = useCopyText();
  const { operatorEmail } = configuration;
  return (
    <ListRow
      icon="mail"
      title={t('settings.contactOperator')}
      subtitle={operatorEmail}
      onPress={() => linking.openUrl(`mailto:${operatorEmail}`).catch(() => copyText(operatorEmail))}
    />
  );
}
