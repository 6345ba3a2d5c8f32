import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useObservable } from '@/hooks/useObservable';
import type { EntryDraft } from '@/lib/journal/createEntryDraft';
import { findPrompt, pickPrompt } from '@/lib/journal/promptSelection';

interface EntryPromptProps {
  draft: EntryDraft;
  isKeyboardVisible: boolean;
}

export function EntryPrompt({ draft, isKeyboardVisible }: EntryPromptProps): ReactNode {
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();
  const promptId = useObservable(draft.promptId);
  const prompt = findPrompt(promptId);

  function shufflePrompt(): void {
    const nextPrompt = pickPrompt(promptId, Math.random());
    draft.setPromptId(nextPrompt.id);
    accessibility.announceMessage(nextPrompt.text);
  }

  if (!prompt) {
    return (
      <Button
        variant="text"
        accent="amber"
        icon="plus"
        label="Add a prompt"
        onPress={shufflePrompt}
        style={styles.addButton}
      />
    );
  }

  // At large text sizes a whole prompt and the keyboard would leave no room for the input.
  const lineLimit = isLargeText && isKeyboardVisible ? 2 : undefined;
  return (
    <Card accent="amber" style={styles.card}>
      <AppText variant="rowTitle" numberOfLines={lineLimit} style={styles.text}>
        {prompt.text}
      </AppText>
      <View style={styles.buttons(isLargeText)}>
        <IconButton icon="shuffle" color="amber" label="Shuffle prompt" onPress={shufflePrompt} />
        <IconButton
          icon="close"
          color="amber"
          label="Remove prompt"
          onPress={() => draft.setPromptId(null)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginHorizontal: SPACING.xs },
  card: {
    // Tall enough for two lines, so that the buttons stay still while shuffling.
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginTop: SPACING.xxs,
    marginBottom: SPACING.md,
    marginHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xxs,
  },
  text: { flex: 1 },
  buttons: (isLargeText: boolean) => ({ flexDirection: isLargeText ? 'column' : 'row' }),
});
