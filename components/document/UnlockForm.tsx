import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { useDocumentSession } from '@/context/documentSession';
import { SPACING } from '@/context/theme';
import { playErrorHaptic } from '@/hooks/haptics';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { describeError } from '@/lib/model/describeError';

export const UNLOCK_TITLE = 'Enter the password';
export const UNLOCK_MESSAGE = 'It opens this document once and is not saved.';

export function UnlockForm({ onUnlock }: { onUnlock?: (source: OpenDocument) => void }): ReactNode {
  const { unlockDocument } = useDocumentSession();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Not a mutation: the query client would keep the password as its variables.
  const isUnlocking = useRef(false);

  async function submitPassword(): Promise<void> {
    if (password === '' || isUnlocking.current) return;
    isUnlocking.current = true;
    setErrorMessage(null);
    try {
      const source = await unlockDocument(password);
      onUnlock?.(source);
    } catch (error) {
      isUnlocking.current = false;
      playErrorHaptic();
      setErrorMessage(describeError(error).message);
    }
  }

  return (
    <View style={styles.form}>
      <PasswordField
        label="Password"
        isLabelHidden
        placeholder="Password"
        error={errorMessage}
        value={password}
        onChangeText={(text) => {
          setPassword(text);
          setErrorMessage(null);
        }}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitPassword}
      />
      <Button label="Open" isDisabled={password === ''} onPress={submitPassword} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });
