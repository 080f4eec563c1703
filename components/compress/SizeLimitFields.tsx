import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { formatSizeLimit, parseSizeLimit } from '@/lib/features/compress/sizeLimit';
import { BYTES_PER_MEGABYTE } from '@/lib/model/limits';

const OPTIONS = [
  ...[1, 2, 5, 10]
    .map((megabytes) => megabytes * BYTES_PER_MEGABYTE)
    .map((value) => ({ value, label: formatSizeLimit(value) })),
  { value: null, label: 'Other' },
];

export interface SizeLimitChoice {
  /** Null when `typedLimit` applies. */
  presetBytes: number | null;
  typedLimit: string;
}

interface SizeLimitFieldsProps {
  choice: SizeLimitChoice;
  onChange(choice: SizeLimitChoice): void;
}

export function SizeLimitFields({ choice, onChange }: SizeLimitFieldsProps): ReactNode {
  const { presetBytes, typedLimit } = choice;
  // "0." and "0.0" are the start of a valid limit.
  const isInvalid = parseSizeLimit(typedLimit) === null && !/^0?[.,]?0?$/.test(typedLimit);
  return (
    <>
      <SegmentedControl<number | null>
        label="Size limit"
        isLabelVisible
        options={OPTIONS}
        value={presetBytes}
        onChange={(value) => onChange({ ...choice, presetBytes: value })}
      />
      {presetBytes === null && (
        <TextField
          label="Limit in MB"
          hint="For 500 KB, type 0.5"
          error={isInvalid ? 'Enter a number of 0.01 or more' : null}
          value={typedLimit}
          onChangeText={(text) => onChange({ ...choice, typedLimit: text })}
          autoFocus
          inputMode="decimal"
          maxLength={6}
        />
      )}
    </>
  );
}
