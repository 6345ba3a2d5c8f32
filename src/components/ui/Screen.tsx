import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';

import { ScrollContent } from './ScrollContent';

interface ScreenProps {
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for content that scrolls itself and sets its own margins, such as a list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and the snackbar's position. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarOffset((tabBarHeight ?? insets.bottom) + (footer ? footerHeight : 0));

  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <View style={styles.screen(insets.top, bottomInset)}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
        </View>
        {footer ? (
          <View
            style={styles.footer(bottomInset)}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number, bottomInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    paddingBottom: bottomInset,
    backgroundColor: theme.colors.background,
  }),
  fill: { flex: 1 },
  footer: (bottomInset: number) => ({
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingBottom: bottomInset > 0 ? SPACING.sm : SPACING.screen,
  }),
}));
