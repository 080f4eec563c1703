import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PageJumpSheet } from '@/components/page-surface/PageJumpSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

interface SectionStepperProps {
  startIndex: number;
  sectionSize: number;
  pageCount: number;
  onJump(index: number): void;
}

/** Chooses which section of a long document the grid shows. */
export function SectionStepper({
  startIndex,
  sectionSize,
  pageCount,
  onJump,
}: SectionStepperProps): ReactNode {
  const { colors } = useTheme();
  const [isJumping, setIsJumping] = useState(false);
  const endIndex = Math.min(startIndex + sectionSize, pageCount);
  const label = `${startIndex + 1} to ${endIndex} of ${pageCount}`;
  return (
    <Row style={[styles.bar, { borderColor: colors.border }]}>
      <IconButton
        icon="chevron-left"
        label="Previous pages"
        isDisabled={startIndex === 0}
        onPress={() => onJump(startIndex - sectionSize)}
      />
      <Touchable
        aria-label={`Pages ${label}. Go to page`}
        onPress={() => setIsJumping(true)}
        style={styles.label}
      >
        <Text variant="label" color="primaryText" isCentered>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next pages"
        isDisabled={endIndex === pageCount}
        onPress={() => onJump(endIndex)}
      />
      <PageJumpSheet
        isVisible={isJumping}
        pageCount={pageCount}
        onJump={onJump}
        onClose={() => setIsJumping(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, paddingHorizontal: SPACING.xs },
  label: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
