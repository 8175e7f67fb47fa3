import { type ReactNode, useRef } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { EvidenceCard } from './EvidenceCard';
import { LocationField } from './LocationField';
import { PlateField } from './PlateField';
import { SaveButton } from './SaveButton';
import { SharingFields } from './SharingFields';
import { TimeField } from './TimeField';
import { VehicleField } from './VehicleField';
import { type FormInput, useFormInput } from '../../hooks/formInput';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import type { ReportFormValues } from '../../utils/reportValues';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { RowGroup } from '../ui/RowGroup';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScrollContent } from '../ui/ScrollContent';

interface ReportFormBodyProps {
  /** The id of the draft or of the report. */
  formId: string;
  input: FormInput | undefined;
  /** The uploaded report that is being edited. */
  report?: Report;
  shouldFocusPlate?: boolean;
  isLocating?: boolean;
  saveLabel: string;
  saveError: string | undefined;
  /** Content after the last field. */
  children?: ReactNode;
  onSave(values: ReportFormValues): Promise<unknown>;
}

/** The fields and the footer that New report and Edit report share. It needs a `FormProvider`. */
export function ReportFormBody({
  formId,
  input,
  report,
  shouldFocusPlate,
  isLocating,
  saveLabel,
  saveError,
  children,
  onSave,
}: ReportFormBodyProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const vehicleRef = useRef<View>(null);
  const evidenceRef = useRef<View>(null);
  const timeAndLocationRef = useRef<View>(null);
  const { isSubmitting } = useFormState();
  useFormInput(input, report);

  function scrollToFirstError(errors: FieldErrors<ReportFormValues>): void {
    const card =
      (errors.plate && vehicleRef.current) ?? (errors.description && evidenceRef.current) ?? timeAndLocationRef.current;
    if (card && contentRef.current) {
      card.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated: false }));
    }
  }

  return (
    <>
      <ScrollContent ref={scrollRef} style={isSubmitting && styles.submitting}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <View ref={vehicleRef} collapsable={false}>
            <Card style={styles.vehicleCard}>
              <PlateField autoFocus={shouldFocusPlate} />
              <VehicleField />
            </Card>
          </View>
          <View ref={evidenceRef} collapsable={false}>
            <EvidenceCard formId={formId} report={report} />
          </View>
          <View ref={timeAndLocationRef} collapsable={false}>
            <RowGroup>
              <TimeField />
              <LocationField isLocating={isLocating} />
            </RowGroup>
          </View>
        </View>
        <SharingFields report={report} />
        {children}
      </ScrollContent>
      <ScreenFooter>
        <FieldError message={saveError} />
        <SaveButton label={saveLabel} onValid={onSave} onInvalid={scrollToFirstError} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  // Input during a slow save would be lost when the form closes.
  submitting: { pointerEvents: 'none' },
  vehicleCard: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
