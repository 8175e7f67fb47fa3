import type { TFunction } from 'i18next';
import { type Resolver, useForm, useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ReportMedia, useReportMedia } from './mediaUploads';
import type { Report } from '../types/api';
import { omitMedia } from '../utils/reportMedia';
import { validateReport } from '../utils/reportValidation';
import type { ReportFormValues } from '../utils/reportValues';

export type ReportForm = UseFormReturn<ReportFormValues>;

/** Makes `setValue` behave like input from the user. */
export const userInputOptions = { shouldDirty: true, shouldValidate: true };

function createResolver(t: TFunction, storedOccurredAt: string | undefined): Resolver<ReportFormValues> {
  return (values) => {
    const errors = validateReport(values, storedOccurredAt).map(
      ({ field, messageKey }) => [field, { type: 'validate', message: t(messageKey) }] as const,
    );
    return errors.length > 0 ? { values: {}, errors: Object.fromEntries(errors) } : { values, errors: {} };
  };
}

/** `storedOccurredAt` is the time of the report that is being edited. */
export function useReportForm(defaultValues: ReportFormValues, storedOccurredAt?: string): ReportForm {
  const { t } = useTranslation();
  return useForm({ defaultValues, resolver: createResolver(t, storedOccurredAt) });
}

export const useReportFormContext = useFormContext<ReportFormValues>;

interface ExistingMedia extends ReportMedia {
  /** Takes the id of a photo, a voice attachment or an upload. The removal is applied when the form is saved. */
  removeMedia(id: string): void;
}

/** The uploaded and the queued media of the edited `report`, without what the user has removed in the form. */
export function useExistingMedia(report: Report | undefined): ExistingMedia {
  const { control, setValue } = useReportFormContext();
  const removedIds = useWatch({ control, name: 'removedMediaIds' });
  const { photos, voiceAttachments, uploads } = useReportMedia(report && omitMedia(report, removedIds));
  return {
    photos,
    voiceAttachments,
    uploads: uploads.filter(({ id }) => !removedIds.includes(id)),
    removeMedia: (id) => setValue('removedMediaIds', [...removedIds, id], userInputOptions),
  };
}
