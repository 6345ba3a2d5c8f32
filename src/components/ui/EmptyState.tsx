import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING, type AccentName } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { IllustrationCard } from './IllustrationCard';

interface EmptyStateProps {
  accent: AccentName;
  illustration: ReactNode;
  title: string;
  message?: string;
  /** Moves the VoiceOver cursor to the title. */
  autoFocus?: boolean;
}

/** An illustration and a statement, centred in the free space. Also used for endings and errors. */
export function EmptyState({
  accent,
  illustration,
  title,
  message,
  autoFocus,
}: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      {!(isLargeText && isShortScreen) && (
        <IllustrationCard accent={accent} minHeight={150} maxHeight={208}>
          {illustration}
        </IllustrationCard>
      )}
      <Heading isCentered autoFocus={autoFocus} style={styles.title}>
        {title}
      </Heading>
      {message !== undefined && (
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
