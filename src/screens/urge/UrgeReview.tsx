import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { UrgeRating } from './UrgeRating';

interface UrgeReviewProps {
  initialRating: number;
  onSubmit: (rating: number) => void;
}

export function UrgeReview({ initialRating, onSubmit }: UrgeReviewProps): ReactNode {
  const [rating, setRating] = useState(initialRating);
  return (
    <Screen
      header={<ScreenHeader leading="close" title="Urge Wave" />}
      footer={<Button label="Continue" onPress={() => onSubmit(rating)} />}
    >
      <UrgeRating question="How strong is it now?" rating={rating} onChange={setRating} />
      <AppText color="mutedText">Higher, lower or the same. Any answer is fine.</AppText>
    </Screen>
  );
}
