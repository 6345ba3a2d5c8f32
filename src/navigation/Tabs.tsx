import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GroundScreen } from '@/screens/ground/GroundScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { PauseHomeScreen } from '@/screens/pause-home/PauseHomeScreen';
import { YouScreen } from '@/screens/you/YouScreen';

import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Pause: PauseHomeScreen, Ground: GroundScreen, Journal: JournalScreen, You: YouScreen },
});
