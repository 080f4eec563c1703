import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { PasswordField } from './PasswordField';
import { Sheet } from './Sheet';

interface PasswordSheetProps {
  /** Names the document. */
  subtitle: string;
  error: string | null;
  onSubmit(password: string): void;
  onClose(): void;
}

/** Visible while mounted, so the typed password goes when the sheet does. */
export function PasswordSheet({
  subtitle,
  error,
  onSubmit,
  onClose,
}: PasswordSheetProps): ReactNode {
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '') onSubmit(password);
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Enter the password"
      subtitle={subtitle}
      leading={<IconTile icon="lock-outline" tone="amber" />}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Open" isDisabled={password === ''} onPress={submitPassword} />
        </ButtonRow>
      }
    >
      <PasswordField
        autoFocus
        label="Password"
        hint="It opens this document once and is not saved."
        error={error}
        value={password}
        onChangeText={setPassword}
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
    </Sheet>
  );
}
