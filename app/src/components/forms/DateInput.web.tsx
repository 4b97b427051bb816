import { useInputStyle } from './useInputStyle';
import type * as Native from './DateInput';

export const DateInput: typeof Native.DateInput = (props) => {
  const { mode, label, value, invalid, onChange } = props;
  const { box, text } = useInputStyle(invalid);
  const { paddingHorizontal, ...frame } = box;
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...frame,
        ...text,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        paddingInline: paddingHorizontal,
        fontFamily: 'system-ui, sans-serif',
      }}
    />
  );
};
