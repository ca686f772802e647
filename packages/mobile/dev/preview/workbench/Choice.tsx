import type { ReactNode } from 'react';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: [value: NoInfer<Value>, label: string][];
  onChange: (value: Value) => void;
  children?: ReactNode;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
  children,
}: ChoiceProps<Value>) {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
      {children}
    </fieldset>
  );
}
