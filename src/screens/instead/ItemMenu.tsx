import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';

import { getForegroundColor } from '@/components/ui/getForegroundColor';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';

import type { ItemAction } from './useItemActions';

interface ItemMenuProps {
  /** The accessibility label of the button that opens the menu. */
  label: string;
  actions: ItemAction[];
}

export function ItemMenu({ label, actions }: ItemMenuProps): ReactNode {
  const { theme } = useUnistyles();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectAction(action: ItemAction): void {
    setIsOpen(false);
    action.onPress();
  }

  const button = (
    <IconButton icon="dots-horizontal" color="mutedText" label={label} onPress={openMenu} />
  );
  // Mounted only while open: a Menu that is reopened during its exit animation stays hidden.
  if (!isOpen) return button;
  return (
    <Menu
      visible
      mode="flat"
      anchor={button}
      anchorPosition="bottom"
      onDismiss={() => setIsOpen(false)}
      contentStyle={{
        paddingVertical: SPACING.xxs,
        backgroundColor: theme.colors.surface,
        borderColor: theme.accents.amber.borderColor,
        borderWidth: BORDER_WIDTHS.row,
        borderRadius: RADII.card,
      }}
    >
      <View role="menu">
        {actions.map((action) => {
          const color = action.isDestructive ? 'danger' : 'text';
          return (
            <Menu.Item
              key={action.label}
              title={action.label}
              accessibilityLabel={action.label}
              containerStyle={{ alignItems: 'center' }}
              titleStyle={{ color: getForegroundColor(theme, color) }}
              leadingIcon={() => <Icon name={action.icon} color={color} />}
              onPress={() => selectAction(action)}
            />
          );
        })}
      </View>
    </Menu>
  );
}
