import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { ScrollContent } from '@/components/ui/ScrollContent';
import {
  BORDER_WIDTHS,
  DARK_ACCENTS,
  DARK_COLORS,
  OPACITIES,
  RADII,
  SPACING,
} from '@/constants/tokens';
import { useCloseOnBackground } from '@/hooks/useCloseOnBackground';

import { SideButtonIllustration } from './SideButtonIllustration';

/** iOS has no API that locks the phone, so this asks the user to. It is dark in both themes. */
export function LockReminder({ activity }: { activity: string }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  useCloseOnBackground();

  return (
    <View style={styles.screen(insets)}>
      <StatusBar style="light" />
      <ScrollContent>
        <View style={styles.content}>
          <View style={styles.illustration}>
            <SideButtonIllustration />
          </View>
          <Heading autoFocus isCentered style={styles.text}>
            Press the side button.
          </Heading>
          <AppText isCentered style={styles.text}>
            Then set your phone down for a while.
          </AppText>
          {activity !== '' && (
            <AppText variant="rowTitle" isCentered style={styles.activity}>
              Next: {activity}
            </AppText>
          )}
        </View>
      </ScrollContent>
      <Pressable
        role="button"
        onPress={() => navigation.goBack()}
        style={({ pressed }) => styles.button(pressed)}
      >
        <AppText variant="button" isCentered style={styles.text}>
          Close
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: (insets: EdgeInsets) => ({
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.screen),
    backgroundColor: DARK_COLORS.background,
  }),
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  illustration: { flexGrow: 1, minHeight: 140, maxHeight: 280, marginBottom: SPACING.md },
  text: { color: DARK_COLORS.mutedText },
  activity: { marginTop: SPACING.sm, color: DARK_ACCENTS.amber.foregroundColor },
  button: (isPressed: boolean) => ({
    minHeight: 56,
    justifyContent: 'center',
    marginHorizontal: SPACING.screen,
    borderWidth: BORDER_WIDTHS.card,
    borderRadius: RADII.control,
    borderColor: DARK_COLORS.outline,
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
});
