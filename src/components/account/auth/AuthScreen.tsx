import type { PropsWithChildren, ReactElement } from 'react';

import { FailureNotice } from '@/components/account/FailureNotice';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { ScrollToFirstError } from '@/components/ui/ScrollToFirstError';
import { Text } from '@/components/ui/Text';
import type { FormStatus } from '@/hooks/useValidatedForm';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  submitLabel: string;
  form: FormStatus & { error: string | undefined };
}

export function AuthScreen({ title, message, submitLabel, form, children }: Props): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {form.error !== undefined && <FailureNotice message={form.error} />}
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted" className="pb-1">
        {message}
      </Text>
      {children}
      <ScrollToFirstError form={form} />
    </Screen>
  );
}
