import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { MAX_JOURNAL_BODY_LENGTH } from '@/constants/limits';
import { BORDER_WIDTHS, MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { useLengthLimit } from '@/hooks/useLengthLimit';
import { useObservable } from '@/hooks/useObservable';
import type { EntryDraft } from '@/lib/journal/createEntryDraft';
import { formatCount } from '@/lib/text/formatCount';
import { countCharacters } from '@/lib/text/textLength';

import { useCaretScrolling } from './useCaretScrolling';

/** The remaining length is shown once it is below this many characters. */
const REMAINING_LENGTH_THRESHOLD = 1000;

/** The only component that subscribes to the body, so a keystroke renders nothing else. */
export function EntryBodyInput({ draft }: { draft: EntryDraft }): ReactNode {
  const { theme } = useUnistyles();
  const body = useObservable(draft.body);
  const [initialLength] = useState(body.length);
  const caretScrollingProps = useCaretScrolling(initialLength);
  const { handleChangeText, limitMessage } = useLengthLimit(
    body,
    draft.setBody,
    MAX_JOURNAL_BODY_LENGTH,
  );
  const remainingLength = Math.max(MAX_JOURNAL_BODY_LENGTH - countCharacters(body), 0);
  const isNearLimit = remainingLength < REMAINING_LENGTH_THRESHOLD;

  // The input scrolls itself: UITextView follows the caret, and a parent ScrollView would not.
  // It is controlled, so that React Native reverts the native text after a rejected change.
  return (
    <>
      <TextInput
        {...caretScrollingProps}
        multiline
        autoFocus={initialLength === 0}
        accessibilityLabel="Journal entry"
        placeholder="Start anywhere. It saves as you go."
        placeholderTextColor={theme.colors.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALES.longText}
        value={body}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      {(isNearLimit || limitMessage !== null) && (
        <View style={styles.lengthStatus}>
          <FieldError message={limitMessage} />
          {limitMessage === null && (
            <AppText variant="secondary" color="mutedText">
              {formatCount(remainingLength, 'character')} left
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    ...TYPOGRAPHY.longText,
    flex: 1,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.screen,
    color: theme.colors.text,
  },
  lengthStatus: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    borderTopWidth: BORDER_WIDTHS.chip,
    borderTopColor: theme.colors.outline,
  },
}));
