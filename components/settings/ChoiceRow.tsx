import { useState, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { Tone } from '@/context/theme';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  tone: Tone;
  options: readonly { value: Value; label: string; description?: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** A setting that shows its value, and opens a sheet of options. */
export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Not chosen';
  return (
    <>
      <ListRow {...rowProps} value={valueLabel} onPress={() => setIsChoosing(true)} />
      <MenuSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={rowProps.title}
        items={options.map((option) => ({
          ...option,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
