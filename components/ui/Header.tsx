import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
  /** Replaces the back button. */
  navigationButton?: ReactNode;
}

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({
  title,
  subtitle,
  leading,
  actions,
  onBack = navigateBack,
  navigationButton,
}: HeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="header"
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      <Row gap={0} style={styles.bar}>
        {navigationButton ?? <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
        <Row gap={10} style={styles.titles}>
          {leading}
          <TitleBlock
            title={title}
            subtitle={subtitle}
            variant={subtitle ? 'heading' : 'title'}
            numberOfLines={1}
            subtitleLineCount={2}
          />
        </Row>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { minHeight: 56, padding: SPACING.xs },
  titles: { flex: 1, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
});
