import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OPACITIES, RADII, SPACING } from '@/constants/tokens';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'blue' : 'mutedText';
  // React Native maps the tab role to no iOS trait, so the label names it.
  return (
    <Pressable
      role="button"
      aria-label={`${label} tab`}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={({ pressed }) => styles.button(pressed)}
    >
      <View style={styles.indicator(isSelected)}>
        <Icon name={icon} color={color} size={26} />
      </View>
      <AppText variant="tabLabel" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isPressed: boolean) => ({
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
  indicator: (isSelected: boolean) => ({
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: isSelected ? theme.accents.blue.backgroundColor : theme.colors.background,
  }),
}));
