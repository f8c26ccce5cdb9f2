import type { ReactNode } from "react";

import type { DateTimeInputProps } from "@/services/date-time-input";

/** Lays the browser's own input, transparent, over the button that Android shows. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
  renderButton,
}: DateTimeInputProps): ReactNode {
  return (
    <div style={{ position: "relative" }}>
      <div inert aria-hidden>
        {renderButton(() => {})}
      </div>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minDate}
        max={maxDate}
        required
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{
          position: "absolute",
          inset: 0,
          width: "100%",
          height: "100%",
          opacity: 0,
          cursor: "pointer",
        }}
      />
    </div>
  );
}
