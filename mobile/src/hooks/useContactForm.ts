import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContactRequestActions } from './contactRequests';
import { useToast } from './useToast';
import { getErrorMessage, hasErrorCode } from '../services/apiError';
import type { ContactRequest } from '../types/api';
import { type ContactKind, normalizeContactDetail } from '../utils/contactDetails';
import type { ContactSubject } from '../utils/contactRequests';

/** What to request contact about, or the incoming request to accept. */
export type ContactFormTarget = { subject: ContactSubject } | { contactRequestId: string };

/** Each kind has its own field, so switching between them loses no text. Only the selected one is sent. */
export interface ContactFormValues extends Record<ContactKind, string> {
  kind: ContactKind;
}

interface ContactForm {
  control: Control<ContactFormValues>;
  hasUnsentInput: boolean;
  isSubmitting: boolean;
  submitError: string | undefined;
  /** Set once the server has the detail. */
  savedRequest: ContactRequest | undefined;
  submitForm(): void;
}

export function useContactForm(target: ContactFormTarget): ContactForm {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { acceptRequest, sendRequest } = useContactRequestActions();
  const { control, formState, handleSubmit, setError } = useForm<ContactFormValues>({
    defaultValues: { kind: 'email', email: '', phone: '' },
  });

  const submission = useMutation({
    mutationFn(values: ContactFormValues) {
      const detail = normalizeContactDetail(values[values.kind]);
      return 'subject' in target ? sendRequest(target.subject, detail) : acceptRequest(target.contactRequestId, detail);
    },
    onSuccess({ status }) {
      // The server returns an expired request, and sends nothing, if the subject's request was cancelled meanwhile.
      if (status !== 'expired') {
        showSuccess(status === 'accepted' ? t('contacts.states.accepted') : t('contacts.form.sent'));
      }
    },
    onError(error, { kind }) {
      if (hasErrorCode(error, 'invalid_contact_detail')) {
        setError(kind, { message: t(`contacts.form.errors.${kind}`) }, { shouldFocus: true });
      } else {
        setError('root', { message: getErrorMessage(error, t) });
      }
    },
  });

  const { dirtyFields, errors } = formState;
  return {
    control,
    hasUnsentInput: Boolean(dirtyFields.email || dirtyFields.phone) && !submission.isSuccess,
    isSubmitting: submission.isPending,
    submitError: errors.root?.message,
    savedRequest: submission.data,
    submitForm: handleSubmit((values) => submission.mutate(values)),
  };
}
