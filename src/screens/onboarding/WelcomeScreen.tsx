import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { DoorIllustration } from '@/components/illustrations/DoorIllustration';
import { LighthouseIllustration } from '@/components/illustrations/LighthouseIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StepProgress } from '@/components/ui/StepProgress';
import { SPACING } from '@/constants/tokens';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';

import { PrivacyIllustration } from './PrivacyIllustration';

const CARDS = [
  {
    accent: 'blue',
    illustration: <DoorIllustration />,
    title: 'A pause, never a lock.',
    body: 'Before the apps you choose, you get one breath and one question. Then open the app or put the phone down. Both are fine.',
  },
  {
    accent: 'violet',
    illustration: <PrivacyIllustration />,
    title: 'It all stays on this phone.',
    body: "No account, no ads, no tracking. Ajar never connects to the internet, and it can't tell which apps you chose.",
  },
  {
    accent: 'cyan',
    illustration: <LighthouseIllustration />,
    title: 'For everyday moments.',
    body: 'Ajar is not therapy or a crisis service. If you or someone else is in immediate danger, call your local emergency number.',
  },
] as const;

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);

  function showNextCard(): void {
    if (cardIndex === CARDS.length - 1) {
      navigation.navigate('ScreenTimeAccess');
      return;
    }
    setCardIndex(cardIndex + 1);
    pagerRef.current?.scrollTo({ x: (cardIndex + 1) * width, animated: !isReduceMotionEnabled });
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.x;
    const nearestIndex = Math.round(offset / width);
    // Offsets between two cards are ignored, or the scroll after Continue would revert cardIndex.
    if (Math.abs(offset - nearestIndex * width) < 1) setCardIndex(nearestIndex);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <View style={styles.header}>
          <StepProgress accent="blue" stepIndex={cardIndex} stepCount={CARDS.length} />
          <Heading variant="wordmark">Ajar</Heading>
        </View>
      }
      footer={<Button label="Continue" onPress={showNextCard} />}
    >
      <ScrollView
        ref={pagerRef}
        testID="welcome-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {CARDS.map((card, index) => (
          <View key={card.title} aria-hidden={index !== cardIndex} style={styles.page(width)}>
            <ScrollContent>
              <IllustrationCard accent={card.accent} minHeight={180} maxHeight={380}>
                {card.illustration}
              </IllustrationCard>
              <Heading autoFocus={index === cardIndex} style={styles.title}>
                {card.title}
              </Heading>
              <AppText color="mutedText">{card.body}</AppText>
            </ScrollContent>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  page: (width: number) => ({ width, height: '100%' }),
  title: { marginTop: SPACING.xs },
});
