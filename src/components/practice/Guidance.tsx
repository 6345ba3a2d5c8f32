import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { SPACING } from '@/constants/tokens';

/** The text of a practice step. The VoiceOver cursor moves to `title` whenever it changes. */
export function Guidance({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Heading autoFocus>{title}</Heading>
      <AppText color="mutedText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
