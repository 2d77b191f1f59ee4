import { revalidateLogic, useForm, useStore, type AnyFormApi } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';

import { findFieldMessages, type FieldMessages } from '@/domain/validation';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormStatus {
  hasChanges: boolean;
  isSubmitting: boolean;
  invalidSubmitCount: number;
  submit: () => void;
}

export interface ValidatedForm<Values> extends FormStatus {
  values: Values;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
}

interface FormOptions<Values, Output> {
  /** Numbers are held as the typed text; `schema` parses them. */
  defaultValues: Values;
  schema: Schema<Output>;
  /** Returns whether the values were saved. If not, the form keeps them. */
  onSubmit: (output: Output) => boolean | Promise<boolean>;
  /** Leaves the form. With this set, the form saves at most once. */
  onSaved?: () => void;
}

/** Validates on submit, and on every change after the first submit. */
export function useValidatedForm<Values extends object, Output>(
  options: FormOptions<Values, Output>,
): ValidatedForm<Values> {
  const { defaultValues, schema, onSubmit, onSaved } = options;
  const { t } = useTranslation();
  const isSubmitLocked = useRef(false);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  async function submitValues(values: Values): Promise<void> {
    if (isSubmitLocked.current) return;
    isSubmitLocked.current = true;
    let isSaved = false;
    try {
      isSaved = await onSubmit(schema.validateSync(values));
    } finally {
      isSubmitLocked.current = isSaved && onSaved !== undefined;
    }
    if (isSaved) onSaved?.();
  }

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => findFieldMessages(schema, value) },
    onSubmit: ({ value }) => submitValues(value),
    onSubmitInvalid: () => setInvalidSubmitCount((count) => count + 1),
  });
  const values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const messages: FieldMessages | undefined = useStore(
    form.store,
    (state) => state.errorMap.onDynamic,
  );

  const setValue: ValidatedForm<Values>['setValue'] = (name, value) => {
    // The library cannot derive its field paths from a generic `Values`.
    (form as AnyFormApi).setFieldValue(name, value);
  };

  return {
    values,
    isSubmitting,
    invalidSubmitCount,
    hasChanges: JSON.stringify(values) !== JSON.stringify(defaultValues),
    submit: () => void form.handleSubmit(),
    setValue,
    getFieldProps: (name) => {
      const message = messages?.[name];
      return {
        value: values[name],
        onChange: (value) => setValue(name, value),
        error: message && t(message.key, { replace: message.values }).trim(),
      };
    },
  };
}
