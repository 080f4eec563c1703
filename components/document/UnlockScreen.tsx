import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import type { Document } from '@/lib/model/document';

import { getDocumentSubtitle } from './getDocumentSubtitle';
import { UNLOCK_MESSAGE, UNLOCK_TITLE, UnlockForm } from './UnlockForm';

export function UnlockScreen({ document }: { document: Document }): ReactNode {
  const { openTool } = useDocumentNavigation();
  return (
    <ToolFrame title={document.title} subtitle={getDocumentSubtitle(document)}>
      {/* At the top and not centred, so that the keyboard covers neither the field nor Open. */}
      <View style={styles.content}>
        <StateView icon="lock-outline" tone="amber" title={UNLOCK_TITLE} message={UNLOCK_MESSAGE}>
          <UnlockForm />
          <Button
            label="Export without opening"
            variant="text"
            onPress={() => openTool(document.id, 'export')}
          />
        </StateView>
      </View>
    </ToolFrame>
  );
}

const styles = StyleSheet.create({ content: { marginHorizontal: -16, marginTop: -8 } });
