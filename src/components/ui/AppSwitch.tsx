import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

export interface AppSwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function AppSwitch({ label, value, onValueChange }: AppSwitchProps): ReactNode {
  const { theme } = useUnistyles();
  // On iOS, Switch sets alignSelf to flex-start. The wrapper lets a row centre it.
  return (
    <View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ true: theme.accents.blue.borderColor }}
      />
    </View>
  );
}
