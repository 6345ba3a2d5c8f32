import type { ReactNode } from 'react';

interface SelectRowProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function SelectRow<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  return (
    <label className="panel-row">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
