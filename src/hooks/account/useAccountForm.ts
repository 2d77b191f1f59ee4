import { useNavigation } from 'expo-router';
import type { Schema } from 'yup';

import type { ApiClient } from '@/api/client';
import type { RequestFailure } from '@/api/failures';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';

import { useAccountRequest } from './useAccountRequest';

const FIELD_NAMES_BY_FAILURE: Partial<Record<RequestFailure, string>> = {
  invalidCode: 'code',
  invalidCredentials: 'password',
};

interface Options<Values, Output> {
  defaultValues: Values;
  schema: Schema<Output>;
  onSubmit: (client: ApiClient, output: Output) => Promise<void>;
  /** Called after a successful request, unless the user has left the screen meanwhile. */
  onAccepted?: () => void;
}

interface AccountForm<Values> extends ValidatedForm<Values> {
  /** A failure that belongs to no field. */
  error: string | undefined;
}

/** A validated form that goes to the server, and shows its refusal until the next edit. */
export function useAccountForm<Values extends object, Output>({
  onSubmit,
  onAccepted,
  ...options
}: Options<Values, Output>): AccountForm<Values> {
  const navigation = useNavigation();
  const { runRequest, failure, clearFailure } = useAccountRequest();
  const form = useValidatedForm({
    ...options,
    onSubmit: async (output) => {
      const isAccepted = await runRequest((client) => onSubmit(client, output));
      if (isAccepted && navigation.isFocused()) onAccepted?.();
      return isAccepted;
    },
  });
  const failedFieldName = failure && FIELD_NAMES_BY_FAILURE[failure.kind];

  return {
    ...form,
    error: failedFieldName ? undefined : failure?.message,
    getFieldProps: (name) => {
      const { value, onChange, error } = form.getFieldProps(name);
      return {
        value,
        error: name === failedFieldName ? failure?.message : error,
        onChange: (nextValue) => {
          clearFailure();
          onChange(nextValue);
        },
      };
    },
  };
}
