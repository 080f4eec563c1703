import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { useCardStyle } from './Card';
import { Row } from './Row';
import { Text } from './Text';

/**
 * Android shows the keyboard only for a window that has the focus, and a sheet's window gains it
 * some frames after its fields mount. The native `autoFocus` does not wait for that.
 */
const AUTO_FOCUS_DELAY_MS = 250;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for TalkBack only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Shown inside the field, before the text. */
  prefix?: ReactNode;
  trailing?: ReactNode;
  /** Shows the length beside `maxLength`. */
  hasCounter?: boolean;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  prefix,
  trailing,
  hasCounter,
  style,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline } = inputProps;
  const message = error || hint;
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={styles.container}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row
        gap={SPACING.sm}
        style={[
          cardStyle,
          styles.box,
          isFocused && { borderColor: colors.primaryText },
          !!error && { borderColor: colors.danger },
        ]}
      >
        {typeof prefix === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {prefix}
          </Text>
        ) : (
          prefix
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primaryText}
          disableFullscreenUI
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, { color: colors.text }, style]}
        />
        {hasCounter && (
          <Text
            variant="caption"
            color="textSecondary"
            style={[styles.counter, multiline && styles.multilineCounter]}
          >
            {value.length} / {maxLength}
          </Text>
        )}
        {trailing}
      </Row>
      {message ? (
        <Text variant="caption" color={error ? 'danger' : 'textSecondary'} aria-live="polite">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  box: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  counter: { paddingRight: 14 },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: SPACING.sm },
});
