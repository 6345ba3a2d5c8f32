import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { MiniPlayer } from '@/screens/player/MiniPlayer';

import { TabButton } from './TabButton';

const TABS = [
  { routeName: 'Pause', icon: 'pause' },
  { routeName: 'Ground', icon: 'spa' },
  { routeName: 'Journal', icon: 'playlist-edit' },
  { routeName: 'You', icon: 'account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { haptics } = useServices();
  const reportLayout = use(TabBarLayoutCallbackContext);
  const selectedRouteName = state.routeNames[state.index];

  function selectTab(routeName: string): void {
    haptics.playEffect('light');
    navigation.navigate(routeName);
  }

  return (
    <View onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}>
      <MiniPlayer />
      <View style={styles.bar(insets.bottom)}>
        {TABS.map(({ routeName, icon }) => (
          <TabButton
            key={routeName}
            label={routeName}
            icon={icon}
            isSelected={routeName === selectedRouteName}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: 'row',
    // The buttons' own padding overlaps the inset.
    paddingBottom: Math.max(bottomInset - SPACING.xs, 0),
    borderTopWidth: BORDER_WIDTHS.card,
    borderTopColor: theme.accents.blue.borderColor,
    backgroundColor: theme.colors.background,
  }),
}));
