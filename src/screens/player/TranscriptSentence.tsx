import { useEffect, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { MIN_TARGET_SIZE, OPACITIES, RADII, SPACING } from '@/constants/tokens';

interface TranscriptSentenceProps {
  text: string;
  startSeconds: number;
  isCurrent: boolean;
  onPlayFrom: (startSeconds: number) => void;
  /** Called with this sentence's offset in the scroll content when it becomes the current one. */
  onBecomeCurrent: (offsetY: number) => void;
}

export function TranscriptSentence({
  text,
  startSeconds,
  isCurrent,
  onPlayFrom,
  onBecomeCurrent,
}: TranscriptSentenceProps): ReactNode {
  const [offsetY, setOffsetY] = useState<number | null>(null);

  useEffect(() => {
    if (isCurrent && offsetY !== null) onBecomeCurrent(offsetY);
  }, [isCurrent, offsetY, onBecomeCurrent]);

  return (
    <Pressable
      role="button"
      accessibilityHint="Plays from this sentence"
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onPlayFrom(startSeconds)}
      onLayout={(event) => setOffsetY(event.nativeEvent.layout.y)}
      style={({ pressed }) => styles.sentence(isCurrent, pressed)}
    >
      <AppText color={isCurrent ? 'textOnFill' : 'text'}>{text}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  sentence: (isCurrent: boolean, isPressed: boolean) => ({
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: theme.accents.violet[isCurrent ? 'foregroundColor' : 'backgroundColor'],
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
}));
