import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  /** `title` and `heading` are announced as headings. */
  variant?: 'title' | 'heading' | 'label' | 'body';
  numberOfLines?: number;
  /** Defaults to `numberOfLines`. */
  subtitleLineCount?: number;
}

/** A title over a secondary line. It fills the remaining width of a row. */
export function TitleBlock({
  title,
  subtitle,
  variant = 'label',
  numberOfLines,
  subtitleLineCount = numberOfLines,
}: TitleBlockProps): ReactNode {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <View style={styles.block}>
      <Text
        variant={variant}
        role={isHeading ? 'heading' : undefined}
        numberOfLines={numberOfLines}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 1 } });
