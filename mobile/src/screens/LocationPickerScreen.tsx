import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/ui/Button';
import { IconCircle } from '../components/ui/IconCircle';
import { OpenSettingsButton } from '../components/ui/OpenSettingsButton';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { useReturnToForm } from '../hooks/formInput';
import { useLocationPicker } from '../hooks/useLocationPicker';
import { useAdapters } from '../hooks/useServices';
import { floatingShadow, radii, spacing } from '../styles/layout';
import { describeLocation } from '../utils/locationDescription';
import type { IncidentLocation } from '../utils/reportValues';

/** The footer does not scroll, and must leave room for the map. */
const MAX_FONT_SCALE = 1.3;

type LocationPickerScreenProps = StaticScreenProps<{ formKey: string; location: IncidentLocation | null }>;

export function LocationPickerScreen({ route }: LocationPickerScreenProps): ReactNode {
  const { formKey, location: initialLocation } = route.params;
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const returnToForm = useReturnToForm();
  const { location, region, isLocating, isDenied, movePin, movePinToDevice } = useLocationPicker(initialLocation);
  const description = location && describeLocation(location, location !== initialLocation, t);
  const emptyHint = isDenied ? t('reportForm.pickerDenied') : t('reportForm.pickerEmptyHint');

  return (
    <Screen>
      <ScreenHeader title={t('reportForm.pickerTitle')} />
      <View style={styles.fill}>
        <MapView
          isInteractive
          label={t('reportForm.pickerMap')}
          region={region}
          pin={location}
          onPinChange={movePin}
          style={styles.fill}
        />
        <View style={styles.floatingRow}>
          <View style={styles.floatingButton}>
            {isDenied ? (
              <OpenSettingsButton isCompact variant="surface" />
            ) : (
              <Button
                isCompact
                variant="surface"
                icon="navigate"
                label={t('reportForm.useMyLocation')}
                isLoading={isLocating}
                onPress={movePinToDevice}
              />
            )}
          </View>
        </View>
      </View>
      <ScreenFooter>
        <View aria-live="polite" style={styles.summary}>
          <IconCircle icon="location" tone={description?.tone ?? 'neutral'} />
          <View style={styles.fill}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {description?.title ?? t('reportForm.pickerEmptyTitle')}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {description ? `${description.subtitle}\n${t('reportForm.pickerHint')}` : emptyHint}
            </Text>
          </View>
        </View>
        <Button
          label={t('reportForm.confirmLocation')}
          isDisabled={!location}
          onPress={() => location && returnToForm(formKey, { location })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It stays above the map's attribution.
  floatingRow: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
    left: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: { maxWidth: '100%', borderRadius: radii.sheet, boxShadow: floatingShadow },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
