import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useReportFormContext, userInputOptions } from './reportForm';
import { useFormVoiceNotes } from './useFormVoiceNotes';
import type { Report } from '../types/api';
import type { IncidentLocation } from '../utils/reportValues';

/** What Dictate and the location picker return to the report form that opened them. */
export interface FormInput {
  transcript?: string;
  voiceNoteId?: string;
  location?: IncidentLocation;
}

/** Returns a function that goes back to the form with the route key `formKey`, and sets its `input` parameter. */
export function useReturnToForm(): (formKey: string, input: FormInput) => void {
  const navigation = useNavigation();
  return (formKey, input) => {
    // The screen has lost focus by the second tap of a double tap.
    if (navigation.isFocused()) {
      navigation.dispatch({ ...CommonActions.setParams({ input }), source: formKey });
      navigation.goBack();
    }
  };
}

/** Merges each new `input` into the surrounding form. A transcript is appended whole, even past the length limit. */
export function useFormInput(input: FormInput | undefined, report: Report | undefined): void {
  const { getValues, setValue } = useReportFormContext();
  const { canAttachNote, addNote } = useFormVoiceNotes(report);

  const applyInput = useEffectEvent(({ transcript, voiceNoteId, location }: FormInput) => {
    if (transcript) {
      setValue('description', `${getValues('description').trim()}\n\n${transcript}`.trim(), userInputOptions);
    }
    if (voiceNoteId && canAttachNote) {
      addNote(voiceNoteId);
    }
    if (location) {
      setValue('location', location, userInputOptions);
    }
  });

  useEffect(() => {
    if (input) {
      applyInput(input);
    }
  }, [input]);
}
