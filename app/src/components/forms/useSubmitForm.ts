import { ApiError, type FieldErrors } from '@rowrose/contract';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useSession, useSessionActions } from '../../auth/SessionProvider';
import { getErrorMessage, hasStatus } from '../../utils/errors';
import { FormParser, FormValidationError } from './FormParser';

export interface SubmitForm<Values extends FieldValues> {
  methods: UseFormReturn<Values>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** The message of the last failed submit. The typed values stay in the form. */
  failure: string | null;
}

/** Errors of fields that the form lacks come last. */
function sortByFieldOrder(
  errors: FieldErrors,
  fieldNames: string[],
): [name: string, message: string][] {
  function getPosition(path: string): number {
    const index = fieldNames.indexOf(path.split('.')[0]);
    return index < 0 ? fieldNames.length : index;
  }
  return Object.entries(errors).sort(([a], [b]) => getPosition(a) - getPosition(b));
}

/** A form whose parser errors and server errors both appear beside their fields. */
export function useSubmitForm<Values extends FieldValues>(
  defaultValues: Values,
  saveValues: (values: Values, parser: FormParser) => Promise<void>,
): SubmitForm<Values> {
  const units = useSession()?.user.units ?? 'metric';
  const { signOut } = useSessionActions();
  const methods = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onChange',
  });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // A double tap can arrive before the button has re-rendered as disabled.
  const isSubmittingRef = useRef(false);

  useEffect(
    () =>
      methods.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setFailure(null),
      }),
    [methods],
  );

  function showError(error: unknown): void {
    if (hasStatus(error, 401)) signOut();
    const hasFields = error instanceof FormValidationError || error instanceof ApiError;
    const fieldErrors = sortByFieldOrder(
      (hasFields && error.fields) || {},
      Object.keys(defaultValues),
    );
    fieldErrors.forEach(([name, message], index) =>
      methods.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    // Repeated beside the submit button, since the field may be scrolled out of view.
    setFailure(fieldErrors.at(0)?.[1] ?? getErrorMessage(error));
  }

  async function submitValues(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setFailure(null);
    methods.clearErrors();
    try {
      await saveValues(methods.getValues(), new FormParser(units));
    } catch (error) {
      showError(error);
    }
    isSubmittingRef.current = false;
    setIsSubmitting(false);
  }

  return { methods, submitForm: () => void submitValues(), isSubmitting, failure };
}
