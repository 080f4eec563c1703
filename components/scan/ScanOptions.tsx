import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/context/theme';
import { useScanSession } from '@/hooks/useScanSession';
import { useTheme } from '@/hooks/useTheme';
import type { ScanSession } from '@/lib/features/scan/scanSession';
import { MAX_TITLE_LENGTH } from '@/lib/model/limits';

export function ScanOptions({ session }: { session: ScanSession }): ReactNode {
  const { colors } = useTheme();
  const { updateSession } = useScanSession();
  return (
    <View style={styles.options}>
      <TextField
        label="Title"
        isLabelHidden
        placeholder="Title"
        value={session.title}
        onChangeText={(title) => updateSession(() => ({ title }))}
        maxLength={MAX_TITLE_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        trailing={
          <View style={styles.icon}>
            <Icon name="pencil-outline" size={20} color={colors.textSecondary} />
          </View>
        }
      />
      <SwitchRow
        label="Add searchable text (OCR)"
        value={session.ocrRequested}
        onChange={(ocrRequested) => updateSession(() => ({ ocrRequested }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.xs, marginBottom: -SPACING.xs },
  icon: { paddingRight: 14 },
});
