import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { isFitZoom } from '@/lib/features/viewer/viewport';

import { PageJumpSheet } from './PageJumpSheet';
import type { SurfaceMode } from './surfaceStore';

export const PAGE_CONTROLS_HEIGHT = TOUCH_TARGET_SIZE + SPACING.sm;

interface PageControlsProps {
  mode: SurfaceMode;
  pageIndex: number;
  pageCount: number;
  zoom: number;
  onJump: (pageIndex: number) => void;
  onFit: () => void;
}

/** A pill that is drawn shorter than the touch targets in it. */
function Pill({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.pill}>
      <View style={[styles.pillBackground, { backgroundColor: colors.overlay }]} />
      {children}
    </View>
  );
}

function PillText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="captionStrong" color="onOverlay" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

export function PageControls(props: PageControlsProps): ReactNode {
  const { mode, pageIndex, pageCount, zoom, onJump, onFit } = props;
  const [isJumpSheetVisible, setIsJumpSheetVisible] = useState(false);
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  const hasStepper = mode === 'single' && pageCount > 1;
  const fitLabel = mode === 'single' ? 'Fit page' : 'Fit width';

  return (
    <View style={styles.row}>
      <Pill>
        {hasStepper && (
          <IconButton
            icon="chevron-left"
            label="Previous page"
            color="onOverlay"
            isDisabled={pageIndex === 0}
            onPress={() => onJump(pageIndex - 1)}
          />
        )}
        <Touchable
          accessibilityLabel={`${pageLabel}. Go to page`}
          style={[styles.button, !hasStepper && styles.paddedButton]}
          onPress={() => setIsJumpSheetVisible(true)}
        >
          <PillText>{mode === 'single' ? pageLabel : `${pageIndex + 1} / ${pageCount}`}</PillText>
        </Touchable>
        {hasStepper && (
          <IconButton
            icon="chevron-right"
            label="Next page"
            color="onOverlay"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onJump(pageIndex + 1)}
          />
        )}
      </Pill>
      {!isFitZoom(1 / zoom) && (
        <Pill>
          <Touchable style={[styles.button, styles.paddedButton]} onPress={onFit}>
            <PillText>
              {hasStepper ? fitLabel : `${Math.round(zoom * 100)}% · ${fitLabel}`}
            </PillText>
          </Touchable>
        </Pill>
      )}
      <PageJumpSheet
        isVisible={isJumpSheetVisible}
        pageCount={pageCount}
        onJump={onJump}
        onClose={() => setIsJumpSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  pill: { flexDirection: 'row', alignItems: 'center' },
  pillBackground: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 6,
    bottom: 6,
    borderRadius: RADIUS.pill,
  },
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  paddedButton: { paddingHorizontal: SPACING.lg },
});
