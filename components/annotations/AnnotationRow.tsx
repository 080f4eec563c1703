import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/context/theme';
import { getTextInRects } from '@/lib/features/annotations/textLines';
import type { Annotation } from '@/lib/model/annotation';

import { ANNOTATION_STYLES } from './annotationStyles';
import { usePageTextQuery } from './usePageTextQuery';

interface AnnotationRowProps {
  annotation: Annotation;
  onJump: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function AnnotationRow(props: AnnotationRowProps): ReactNode {
  const { type, pageIndex, lineRects, color, text } = props.annotation;
  const cardStyle = useCardStyle();
  const { label } = ANNOTATION_STYLES[type];
  const name = `${label.toLowerCase()} on page ${pageIndex + 1}`;

  // The marked words are read from the page and never stored: the document may be protected.
  const { data } = useQuery({ ...usePageTextQuery()(pageIndex), enabled: type !== 'note' });
  const markedText = data && getTextInRects(data.lines, lineRects);
  const summary = text ?? (markedText ? `“${markedText}”` : 'Marked area');

  return (
    <Row gap={0} style={cardStyle}>
      <Touchable
        accessibilityHint="Shows it on the page"
        style={styles.body}
        onPress={props.onJump}
      >
        <View style={[styles.colorBar, { backgroundColor: color }]} />
        <View style={styles.labels}>
          <Text variant="caption" color="textSecondary">
            {label} · Page {pageIndex + 1}
          </Text>
          <Text numberOfLines={3}>{summary}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${name}`}
        color="textSecondary"
        onPress={props.onEdit}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${name}`}
        color="textSecondary"
        onPress={props.onDelete}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingRight: 0 },
  colorBar: { width: 6, borderRadius: RADIUS.pill },
  labels: { flex: 1, gap: 2 },
});
