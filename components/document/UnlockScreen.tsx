import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { SPACING } from '@/context/theme';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import type { Document } from '@/lib/model/document';

import { getDocumentSubtitle } from './getDocumentSubtitle';
import { useUnlock } from './useUnlock';

export function UnlockScreen({ document }: { document: Document }): ReactNode {
  const { openTool } = useDocumentNavigation();
  const { errorMessage, submitPassword } = useUnlock();
  const [password, setPassword] = useState('');

  return (
    <ToolFrame title={document.title} subtitle={getDocumentSubtitle(document)}>
      <View style={styles.spacer} />
      <View style={styles.content}>
        <StateView
          icon="lock-outline"
          tone="amber"
          title="Enter the password"
          message="It opens this document once and is not saved."
        >
          <PasswordField
            label="Password"
            isLabelHidden
            placeholder="Password"
            error={errorMessage}
            value={password}
            onChangeText={setPassword}
            autoFocus
            returnKeyType="go"
            submitBehavior="submit"
            onSubmitEditing={() => submitPassword(password)}
          />
          <View style={styles.openButton}>
            <Button
              label="Open"
              isDisabled={password === ''}
              onPress={() => submitPassword(password)}
            />
          </View>
          <Button
            label="Export the locked file"
            variant="text"
            onPress={() => openTool(document.id, 'export')}
          />
        </StateView>
      </View>
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  // Near the top and not centred, so that the keyboard covers neither the field nor its button.
  spacer: { flexGrow: 1, maxHeight: SPACING.xxl },
  content: { margin: -SPACING.lg, marginTop: -SPACING.xxl },
  openButton: { paddingTop: SPACING.sm },
});
