import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANNOTATION_STYLES, ANNOTATION_TYPES } from '@/components/annotations/annotationStyles';
import { Footer } from '@/components/ui/Footer';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import { useTheme } from '@/hooks/useTheme';
import type { AnnotationType } from '@/lib/model/annotation';

const RAIL_WIDTH = 84;

interface ViewerToolbarProps {
  /** A rail beside the pages, which leaves them the little height that landscape has. */
  isRail: boolean;
  activeType: AnnotationType | null;
  onSelectType: (type: AnnotationType | null) => void;
  onOpenList: () => void;
  onOpenTools: () => void;
}

export function ViewerToolbar(props: ViewerToolbarProps): ReactNode {
  const { isRail, activeType, onSelectType, onOpenList, onOpenTools } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const buttons = (
    <>
      {ANNOTATION_TYPES.map((type) => (
        <ToolbarButton
          key={type}
          icon={ANNOTATION_STYLES[type].icon}
          label={ANNOTATION_STYLES[type].label}
          isSelected={type === activeType}
          onPress={() => onSelectType(type === activeType ? null : type)}
        />
      ))}
      <ToolbarButton icon="format-list-bulleted" label="List" onPress={onOpenList} />
      <ToolbarButton icon="view-grid-outline" label="Tools" onPress={onOpenTools} />
    </>
  );

  if (!isRail) return <Footer isToolbar>{buttons}</Footer>;
  return (
    <ScrollView
      testID="toolbar-rail"
      style={[styles.rail, { borderColor: colors.border }]}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, width: RAIL_WIDTH, borderLeftWidth: 1 },
});
