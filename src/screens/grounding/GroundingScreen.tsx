import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ButtonPair } from '@/components/practice/ButtonPair';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StepProgress } from '@/components/ui/StepProgress';
import { GROUNDING_PRACTICES, type GroundingPracticeId } from '@/data/groundingPractices';

import { GroundingCard } from './GroundingCard';
import { CARD_ILLUSTRATIONS } from './illustrations/cardIllustrations';

type GroundingScreenProps = StaticScreenProps<{ practiceId: GroundingPracticeId }>;

export function GroundingScreen({ route }: GroundingScreenProps): ReactNode {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const { id, title, steps, stepNumbers, closing } = GROUNDING_PRACTICES[route.params.practiceId];
  const CardIllustration = CARD_ILLUSTRATIONS[id][stepIndex];

  const footer = (
    <ButtonPair>
      <Button
        variant="outline"
        label="Back"
        isDisabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
      />
      {stepIndex < steps.length ? (
        <Button label="Next" onPress={() => setStepIndex(stepIndex + 1)} />
      ) : (
        <Button label="Done" onPress={() => navigation.goBack()} />
      )}
    </ButtonPair>
  );
  return (
    // The key resets the scroll position for each step.
    <Screen key={stepIndex} header={<ScreenHeader leading="close" title={title} />} footer={footer}>
      <StepProgress
        accent="cyan"
        stepIndex={Math.min(stepIndex, steps.length - 1)}
        stepCount={steps.length}
      />
      <GroundingCard text={steps[stepIndex] ?? closing} badgeNumber={stepNumbers?.[stepIndex]}>
        {CardIllustration && <CardIllustration />}
      </GroundingCard>
    </Screen>
  );
}
