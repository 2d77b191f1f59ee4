import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { PageDots } from '@/components/ui/PageDots';

export interface StepProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onContinue: () => void;
}

interface Props extends PropsWithChildren {
  step: StepProps;
  /** The buttons under the page dots. */
  actions: ReactNode;
}

/** The frame of one onboarding step. */
export function OnboardingStep({ step, actions, children }: Props): ReactElement {
  return (
    <Screen
      header={step.stepIndex > 0 && <ScreenHeader onBack={step.onBack} />}
      footer={
        <>
          <View className="pb-2">
            <PageDots pageIndex={step.stepIndex} pageCount={step.stepCount} />
          </View>
          {actions}
        </>
      }
    >
      {children}
    </Screen>
  );
}
