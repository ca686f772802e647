import type { DateTimePickerProps } from '../../../src/device/DateTimePicker';

/** Returns the wall-clock date (`2027-01-11`) and time (`09:41`) in `timeZone`. */
function formatFields(instant: Date, timeZone: string) {
  const [date, time] = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  })
    .format(instant)
    .split(' ');
  return { date, time };
}

type Fields = ReturnType<typeof formatFields>;

function parseAsUtc({ date, time }: Fields): number {
  return Date.parse(`${date}T${time}Z`);
}

function parseFields(fields: Fields, timeZone: string): Date {
  const utcMs = parseAsUtc(fields);
  const offsetMs = parseAsUtc(formatFields(new Date(utcMs), timeZone)) - utcMs;
  return new Date(utcMs - offsetMs);
}

export function PreviewDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const fields = formatFields(value, timeZone);
  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? formatFields(limit, timeZone).date : undefined;

  return (
    <input
      className="date-time-picker"
      type={mode}
      required
      aria-label={accessibilityLabel}
      value={fields[mode]}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={({ target }) => {
        if (!target.validity.valid) return;
        onChange(parseFields({ ...fields, [mode]: target.value }, timeZone));
      }}
    />
  );
}
