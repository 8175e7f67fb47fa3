import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';

import { FieldRow } from './FieldRow';
import { useReportFormContext } from '../../hooks/reportForm';
import { usePermission } from '../../hooks/usePermission';
import { useColors } from '../../styles/theme';
import { describeLocation } from '../../utils/locationDescription';
import type { ListRowProps } from '../ui/ListRow';

export function LocationField({ isLocating }: { isLocating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { key: formKey } = useRoute();
  const permission = usePermission('location');
  const { control } = useReportFormContext();
  const { field, fieldState, formState } = useController({ control, name: 'location' });
  const location = field.value;

  function getRowContent(): Omit<ListRowProps, 'icon'> {
    if (location) {
      // A fix that the form was opened with dates from an earlier visit.
      const isCurrent = location.lat !== formState.defaultValues?.location?.lat;
      return describeLocation(location, isCurrent, t);
    }
    if (isLocating) {
      return {
        title: t('reportForm.locating'),
        subtitle: t('reportForm.locatingHint'),
        trailing: <ActivityIndicator aria-hidden color={colors.primary} />,
      };
    }
    return {
      tone: 'warning',
      title: t('reportForm.chooseLocation'),
      subtitle: permission.status === 'denied' ? t('reportForm.locationDenied') : t('reportForm.locationMissing'),
    };
  }

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('LocationPicker', { formKey, location });
  }

  return <FieldRow icon="location" {...getRowContent()} error={fieldState.error?.message} onPress={openPicker} />;
}
