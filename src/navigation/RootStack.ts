import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DURATIONS_MILLISECONDS } from '@/constants/tokens';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { BreatheScreen } from '@/screens/breathe/BreatheScreen';
import { GroundingScreen } from '@/screens/grounding/GroundingScreen';
import { InsteadListScreen } from '@/screens/instead/InsteadListScreen';
import { JournalEditorScreen } from '@/screens/journal/JournalEditorScreen';
import { AppPickerScreen } from '@/screens/onboarding/AppPickerScreen';
import { NotificationAccessScreen } from '@/screens/onboarding/NotificationAccessScreen';
import { ScreenTimeAccessScreen } from '@/screens/onboarding/ScreenTimeAccessScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { PatternsScreen } from '@/screens/patterns/PatternsScreen';
import { PlayerScreen } from '@/screens/player/PlayerScreen';
import { PauseHistoryScreen } from '@/screens/history/PauseHistoryScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { ReminderScreen } from '@/screens/reminder/ReminderScreen';
import { ShortcutsScreen } from '@/screens/shortcuts/ShortcutsScreen';
import { StuckScreen } from '@/screens/stuck/StuckScreen';
import { UrgeWaveScreen } from '@/screens/urge/UrgeWaveScreen';

import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    Welcome: WelcomeScreen,
    ScreenTimeAccess: ScreenTimeAccessScreen,
    AppPicker: AppPickerScreen,
    NotificationAccess: NotificationAccessScreen,
    JournalEditor: JournalEditorScreen,
    InsteadList: InsteadListScreen,
    Patterns: PatternsScreen,
    Reminder: ReminderScreen,
    Shortcuts: ShortcutsScreen,
    Privacy: PrivacyScreen,
    PauseHistory: PauseHistoryScreen,
    About: AboutScreen,
  },
  groups: {
    // Cards, because a native modal would cover the Pause sheet.
    Flows: {
      screenOptions: {
        animation: 'slide_from_bottom',
        animationDuration: DURATIONS_MILLISECONDS.slow,
        gestureEnabled: false,
      },
      screens: {
        Stuck: StuckScreen,
        UrgeWave: UrgeWaveScreen,
        Breathe: BreatheScreen,
        Grounding: GroundingScreen,
        Player: PlayerScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
