import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/tokens';

import { Heading } from './Heading';
import { IconButton, type IconButtonProps } from './IconButton';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to leaving the screen. */
  onLeadingPress?: () => void;
  trailing?: IconButtonProps;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Heading variant="button" isCentered>
            {title}
          </Heading>
        )}
      </View>
      <View style={styles.trailing}>{trailing && <IconButton {...trailing} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  trailing: { width: MIN_TARGET_SIZE },
});
