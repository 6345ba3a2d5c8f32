import type { ReactNode } from 'react';

interface PickerRowProps {
  isChecked: boolean;
  onToggle: () => void;
  children: ReactNode;
}

export function PickerRow({ isChecked, onToggle, children }: PickerRowProps): ReactNode {
  return (
    <label className="cell">
      <input type="checkbox" checked={isChecked} onChange={onToggle} />
      {children}
    </label>
  );
}
