import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ErrorView } from '@/components/ui/ErrorView';
import { LoadingView } from '@/components/ui/LoadingView';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MarkGeometry } from '@/lib/features/annotations/annotationAppearance';
import { createMarkGeometry, type MarkType } from '@/lib/features/annotations/snapMark';
import { getTextInRects } from '@/lib/features/annotations/textLines';

import { ANNOTATION_STYLES } from './annotationStyles';
import { usePageTextQuery } from './usePageTextQuery';

interface LinePickerSheetProps {
  type: MarkType;
  pageIndex: number;
  onPick: (geometry: MarkGeometry) => void;
  onClose: () => void;
}

/** Marks a line without a drag, for TalkBack and switch access. */
export function LinePickerSheet(props: LinePickerSheetProps): ReactNode {
  const { type, pageIndex, onPick, onClose } = props;
  const { colors } = useTheme();
  const { data, error, isPending, refetch } = useQuery(usePageTextQuery()(pageIndex));

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={`${ANNOTATION_STYLES[type].label} a line`}
      subtitle={`Page ${pageIndex + 1}`}
      isScrollable={false}
    >
      {isPending && <LoadingView label="Reading the page" />}
      {error && <ErrorView error={error} onRetry={refetch} />}
      {data && (
        <FlatList
          data={data.lines}
          ListEmptyComponent={
            <StateView
              icon="text-recognition"
              tone="teal"
              title="This page has no text"
              message="Drag across the area instead, or run OCR first."
            />
          }
          renderItem={({ item: line }) => (
            <Touchable
              style={[styles.line, { borderColor: colors.border }]}
              onPress={() => {
                onClose();
                onPick(createMarkGeometry(type, [line.rect], line.rotation, data.pageSize));
              }}
            >
              <Text>{getTextInRects([line], [line.rect])}</Text>
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
