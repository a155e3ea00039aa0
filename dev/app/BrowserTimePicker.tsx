import type { TimePickerProps } from '@/services/services';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import type { ReactNode } from 'react';

export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_STYLES.title;
  return (
    <input
      type="time"
      aria-label="Time"
      autoFocus
      defaultValue={value}
      // The value is empty while one of its segments is.
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        padding: SPACING.md,
        border: `1px solid ${colors.accent}`,
        borderRadius: RADIUS.control,
        color: colors.text,
        backgroundColor: colors.surface,
      }}
    />
  );
}
