/** The props of the time picker component that an entry point passes to `App`. */
export interface TimePickerProps {
  /** The accessibility label. */
  label: string;
  value: { hour: number; minute: number };
  onChange: (value: { hour: number; minute: number }) => void;
}
