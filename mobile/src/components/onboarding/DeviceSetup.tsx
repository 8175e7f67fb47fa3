import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PermissionRow } from './PermissionRow';
import { useSpeechModel } from '../../hooks/useSpeechModel';
import { spacing } from '../../styles/layout';
import { AppMark } from '../ui/AppMark';
import { Button } from '../ui/Button';
import { ControlRow } from '../ui/ControlRow';
import { PageIntro } from '../ui/PageIntro';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScrollContent } from '../ui/ScrollContent';

export function DeviceSetup({ onFinish }: { onFinish(): void }): ReactNode {
  const { t } = useTranslation();
  const { availability, isDownloading, isDownloadRequested, downloadModel } = useSpeechModel();
  return (
    <>
      <ScrollContent style={styles.content}>
        <AppMark size={56} />
        <PageIntro title={t('onboarding.setupTitle')} message={t('onboarding.setupMessage')} />
        <RowGroup>
          <PermissionRow name="location" />
          <PermissionRow name="microphone" />
          <PermissionRow name="notifications" />
          {(availability === 'model_missing' || isDownloadRequested) && (
            <ControlRow
              icon="language"
              title={t('onboarding.speechModel.title')}
              subtitle={t('onboarding.speechModel.purpose')}
            >
              {isDownloadRequested ? (
                <Pill
                  icon="checkmark"
                  tone="success"
                  label={t(`onboarding.speechModel.${availability === 'available' ? 'ready' : 'requested'}`)}
                />
              ) : (
                <Button
                  variant="secondary"
                  isCompact
                  label={t('onboarding.speechModel.download')}
                  isLoading={isDownloading}
                  onPress={downloadModel}
                />
              )}
            </ControlRow>
          )}
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('onboarding.finish')} onPress={onFinish} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
});
