import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Guidance } from '@/components/practice/Guidance';
import { Button } from '@/components/ui/Button';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { RadioRow } from '@/components/ui/RadioRow';
import { TextField } from '@/components/ui/TextField';
import { MAX_INSTEAD_ITEM_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import type { ActivitySelection } from './useActivitySelection';
import { WateringCanIllustration } from './WateringCanIllustration';

export function ActivityStep({ selection }: { selection: ActivitySelection }): ReactNode {
  const { accessibility } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const hasItems = selection.items.length > 0;

  function addCustomText(): void {
    Keyboard.dismiss();
    selection.addCustomText();
    accessibility.announceMessage('Added to your Instead List');
  }

  return (
    <>
      {/* Hidden while typing, so that the field stays above the keyboard on a small phone. */}
      <View style={styles.choices(isKeyboardVisible)}>
        <Guidance
          title="Choose one next thing"
          message="Something small. It doesn't have to be useful."
        />
        {hasItems ? (
          <View role="radiogroup" aria-label="Instead List" style={styles.items}>
            {selection.items.map((item, index) => (
              <RadioRow
                key={item.id}
                accent="amber"
                title={item.text}
                isSelected={index === selection.selectedIndex}
                onPress={() => selection.selectItem(index)}
              />
            ))}
          </View>
        ) : (
          <IllustrationCard accent="amber" minHeight={isShortScreen ? 150 : 240}>
            <WateringCanIllustration />
          </IllustrationCard>
        )}
      </View>
      <TextField
        label="Your own next thing"
        placeholder={hasItems ? 'Something else…' : 'Stretch, water a plant…'}
        accent="amber"
        lengthLimit={MAX_INSTEAD_ITEM_LENGTH}
        value={selection.customText}
        onChangeText={selection.changeCustomText}
      />
      {selection.canAddCustomText && (
        <Button
          variant="text"
          accent="amber"
          icon="plus"
          label="Add to my Instead List"
          onPress={addCustomText}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: (isHidden: boolean) => ({ display: isHidden ? 'none' : 'flex', gap: SPACING.md }),
  items: { gap: SPACING.sm },
});
