import { useState, type ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { MAX_OPEN_MINUTES, MIN_OPEN_MINUTES, OPEN_MINUTES_PRESETS } from '@/constants/limits';
import { parseOpenMinutes } from '@/lib/pause/parseOpenMinutes';

type DurationOption = number | 'custom';

const DURATION_OPTIONS: DurationOption[] = [...OPEN_MINUTES_PRESETS, 'custom'];
const RANGE_TEXT = `from ${MIN_OPEN_MINUTES} to ${MAX_OPEN_MINUTES}`;

interface DurationPickerProps {
  initialMinutes: number;
  /** An invalid custom value reports the last preset, so that opening is always possible. */
  onChange: (minutes: number) => void;
}

export function DurationPicker({ initialMinutes, onChange }: DurationPickerProps): ReactNode {
  const [presetMinutes, setPresetMinutes] = useState(initialMinutes);
  const [customText, setCustomText] = useState<string | null>(null);

  function selectOption(option: DurationOption): void {
    if (option === 'custom') {
      setCustomText(customText ?? '');
      return;
    }
    setCustomText(null);
    setPresetMinutes(option);
    onChange(option);
  }

  function changeCustomText(text: string): void {
    setCustomText(text);
    onChange(parseOpenMinutes(text) ?? presetMinutes);
  }

  return (
    <>
      <ChipGroup
        label="How long to open for"
        options={DURATION_OPTIONS}
        value={customText === null ? presetMinutes : 'custom'}
        onChange={selectOption}
        formatOption={(option) => (option === 'custom' ? 'Custom' : `${option} min`)}
      />
      {customText !== null && (
        <TextField
          isInSheet
          autoFocus
          label="Minutes"
          placeholder={`Minutes, ${RANGE_TEXT}`}
          accent="blue"
          keyboardType="number-pad"
          value={customText}
          onChangeText={changeCustomText}
          errorMessage={
            customText !== '' && parseOpenMinutes(customText) === null
              ? `Enter a whole number ${RANGE_TEXT}.`
              : null
          }
        />
      )}
    </>
  );
}
