import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** `label` is also the placeholder. `trailing` replaces the clear button. */
export function SearchField({ trailing, ...props }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close"
      label="Clear search"
      color="textSecondary"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      prefix={<Icon name="magnify" size={22} color={colors.textSecondary} />}
      trailing={trailing ?? clearButton}
      {...props}
    />
  );
}
