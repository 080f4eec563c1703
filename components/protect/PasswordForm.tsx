import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { DocumentCard } from '@/components/library/DocumentCard';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/PasswordField';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { SPACING } from '@/context/theme';
import { passwordSchema } from '@/lib/features/protect/passwordSchema';
import { estimatePasswordStrength } from '@/lib/features/protect/passwordStrength';
import type { Document } from '@/lib/model/document';

import { StrengthMeter } from './StrengthMeter';

interface PasswordFormProps {
  document: Document;
  onSubmit(password: string): void;
}

/** Keeps both fields in its own state, so they are gone when it unmounts. */
export function PasswordForm({ document, onSubmit }: PasswordFormProps): ReactElement {
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const confirmationRef = useRef<TextInput>(null);

  const issue = passwordSchema.safeParse(password).error?.issues[0];
  const isValid = !issue && confirmation === password;
  // Text that is only incomplete is no error yet: the user may still be typing it.
  const isTypingPassword = issue?.code === 'too_small' && confirmation === '';
  const isTypingConfirmation = password.startsWith(confirmation);
  const passwordError = isTypingPassword ? undefined : issue?.message;
  const hasMismatch = confirmation !== '' && confirmation !== password;

  function submitPassword(): void {
    if (isValid) onSubmit(password);
  }

  return (
    <ToolFrame
      {...TOOLS.protect.heading}
      subtitle={document.title}
      footer={
        <Button
          label="Create protected copy"
          icon="lock-outline"
          isDisabled={!isValid}
          onPress={submitPassword}
        />
      }
    >
      <DocumentCard
        document={document}
        subtitle={
          document.isEncrypted
            ? 'The copy opens only with the new password'
            : 'The copy is encrypted with AES-256'
        }
      />
      <View style={styles.password}>
        <PasswordField
          label={document.isEncrypted ? 'New password' : 'Password'}
          value={password}
          onChangeText={setPassword}
          error={passwordError}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        {!passwordError && (
          <StrengthMeter strength={issue ? null : estimatePasswordStrength(password)} />
        )}
      </View>
      <PasswordField
        ref={confirmationRef}
        label="Confirm password"
        value={confirmation}
        onChangeText={setConfirmation}
        hint={hasMismatch ? "Passwords don't match yet" : undefined}
        error={hasMismatch && !isTypingConfirmation ? "Passwords don't match" : undefined}
        returnKeyType="done"
        onSubmitEditing={submitPassword}
      />
      <Notice kind="warning">
        {"The password is never saved. If you forget it, the copy can't be opened."}
      </Notice>
    </ToolFrame>
  );
}

const styles = StyleSheet.create({ password: { gap: SPACING.sm } });
