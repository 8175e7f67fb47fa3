import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReportFormContext, userInputOptions } from '../../hooks/reportForm';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { PhotoMetadata } from '../../utils/exif';
import { findPhotoSuggestion } from '../../utils/photoSuggestion';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface PhotoSuggestionProps {
  metadata: readonly PhotoMetadata[];
  onClose(): void;
}

/** Offers a chosen photo's own time and position where they differ from the form's. */
export function PhotoSuggestion({ metadata, onClose }: PhotoSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const { control, setValue } = useReportFormContext();
  const [occurredAt, location] = useWatch({ control, name: ['occurredAt', 'location'] });
  const suggestion = findPhotoSuggestion(metadata, { occurredAt, location });
  if (!suggestion) {
    return null;
  }

  const { takenAt, position } = suggestion;
  const singleKind = takenAt ? 'time' : 'location';
  const kind = takenAt && position ? 'both' : singleKind;

  function applySuggestion(): void {
    if (takenAt) {
      setValue('occurredAt', takenAt, userInputOptions);
    }
    if (position) {
      setValue('location', { ...position, source: 'photo' }, userInputOptions);
    }
    onClose();
  }

  return (
    <Notice
      icon="image"
      title={t('reportForm.suggestionTitle')}
      message={t(`reportForm.suggestions.${kind}.message`, { time: takenAt && formatDayAndTime(takenAt) })}
    >
      <Button isCompact label={t(`reportForm.suggestions.${kind}.action`)} onPress={applySuggestion} />
      <Button isCompact variant="plain" label={t('reportForm.dismissSuggestion')} onPress={onClose} />
    </Notice>
  );
}
