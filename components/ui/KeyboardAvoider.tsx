import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window and ends at the keyboard, which covers the content's bottom inset. */
export function KeyboardAvoider({ style, ...props }: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
