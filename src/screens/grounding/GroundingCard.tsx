import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Guidance } from '@/components/practice/Guidance';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardClip } from '@/components/ui/CardClip';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { splitFirstSentence } from '@/lib/text/splitFirstSentence';

const BADGE_SIZE = 60;

interface GroundingCardProps {
  text: string;
  badgeNumber?: number;
  /** A `RoomIllustration`, whose floor continues behind the text. */
  children: ReactNode;
}

export function GroundingCard({ text, badgeNumber, children }: GroundingCardProps): ReactNode {
  const [title, message] = splitFirstSentence(text);
  return (
    <Card accent="cyan" style={styles.card}>
      <CardClip>
        <View style={styles.illustration}>
          {children}
          {badgeNumber !== undefined && (
            <View aria-hidden style={styles.badge}>
              <AppText variant="title" color="stroke">
                {badgeNumber}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.text}>
          <Guidance title={title} message={message} />
        </View>
      </CardClip>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, padding: 0 },
  illustration: { flexGrow: 1, minHeight: 170, padding: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: BORDER_WIDTHS.card,
    borderColor: theme.illustration.stroke,
    backgroundColor: theme.illustration.yellow,
  },
  text: {
    // Fits two lines of each text, so that the floor stays level from card to card.
    minHeight: 160,
    // Covers the antialiased edge of the illustration.
    marginTop: -1,
    padding: SPACING.screen,
    paddingTop: SPACING.md,
    backgroundColor: theme.colors.surface,
  },
}));
