import { StackActions, useNavigation } from '@react-navigation/native';

import { useSettings } from '@/hooks/useSettings';

/** Returns a function that leaves the setup screens for Pause home. */
export function useFinishSetup(): (options: { isFirstSelection: boolean }) => void {
  const navigation = useNavigation();
  const { updateSettings } = useSettings();

  return ({ isFirstSelection }) => {
    const params = { screen: 'Pause', params: { isIntroVisible: isFirstSelection } } as const;
    if (navigation.getState()?.routes[0]?.name === 'Tabs') {
      navigation.dispatch(StackActions.popTo('Tabs', params));
      return;
    }
    updateSettings({ onboarded: true });
    navigation.reset({ index: 0, routes: [{ name: 'Tabs', params }] });
  };
}
