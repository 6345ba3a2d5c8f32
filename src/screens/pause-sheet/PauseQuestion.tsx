import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SingleBreath } from '@/components/breath/SingleBreath';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { TextField } from '@/components/ui/TextField';
import { MAX_HOPE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSettings } from '@/hooks/useSettings';

import { DurationPicker } from './DurationPicker';

export function PauseQuestion(): ReactNode {
  const { sheet } = useRuntime().pause;
  const { settings } = useSettings();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const [hope, setHope] = useState('');
  const [minutes, setMinutes] = useState(settings.defaultOpenMinutes);

  function changeHope(text: string): void {
    setHope(text);
    sheet.setHope(text);
  }

  return (
    <>
      {/* Without the breath, both choices fit above the keyboard on a small phone. */}
      <View aria-hidden testID="pause-breath" style={styles.breath(isKeyboardVisible)}>
        <SingleBreath />
      </View>
      <Heading autoFocus isCentered style={!isLargeText && styles.question}>
        What are you hoping to find?
      </Heading>
      <TextField
        isInSheet
        label="Your answer, optional"
        placeholder="A few words, if you like"
        accent="blue"
        lengthLimit={MAX_HOPE_LENGTH}
        value={hope}
        onChangeText={changeHope}
      />
      <DurationPicker initialMinutes={settings.defaultOpenMinutes} onChange={setMinutes} />
      <Button
        variant="outline"
        label={`Open for ${minutes} min`}
        onPress={() => void sheet.chooseOpen(minutes)}
      />
      <Button variant="outline" label="Put it down" onPress={sheet.choosePutDown} />
    </>
  );
}

const styles = StyleSheet.create({
  breath: (isHidden: boolean) => ({ display: isHidden ? 'none' : 'flex' }),
  question: { paddingHorizontal: SPACING.xxl },
});
