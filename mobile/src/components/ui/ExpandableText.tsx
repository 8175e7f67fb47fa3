import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

/** A longer text takes more than `COLLAPSED_LINE_COUNT` lines on every phone. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

/** A user's text. A long one starts collapsed, so that the content below it needs little scrolling. */
export function ExpandableText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <Text selectable>{text}</Text>;
  }
  return (
    <View>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button isCompact variant="plain" label={t('common.readAll')} onPress={() => setIsExpanded(true)} />
    </View>
  );
}
