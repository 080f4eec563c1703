import { useState, type ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** Keeps the password from autofill services and, also while revealed, from the keyboard's dictionary. */
export function PasswordField(props: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
