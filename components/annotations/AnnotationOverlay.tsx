import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRectStyle } from '@/components/page-surface/getRectStyle';
import { OverlayButton } from '@/components/page-surface/OverlayButton';
import type { DisplayedPage } from '@/components/page-surface/types';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/context/theme';
import {
  NOTE_GLYPH_COLOR,
  NOTE_GLYPH_RECTS,
} from '@/lib/features/annotations/annotationAppearance';
import type { Annotation } from '@/lib/model/annotation';

import { Mark } from './Mark';

interface NoteMarkerProps {
  note: Annotation;
  page: DisplayedPage;
  onPress: () => void;
}

function NoteMarker({ note, page, onPress }: NoteMarkerProps): ReactNode {
  const { x, y, w, h } = note.rect;
  const diameter = w * page.widthDp;
  const targetSize = Math.max(diameter, TOUCH_TARGET_SIZE);
  const targetStyle = {
    left: (x + w / 2) * page.widthDp - targetSize / 2,
    top: (y + h / 2) * page.heightDp - targetSize / 2,
    width: targetSize,
    height: targetSize,
  };
  return (
    <OverlayButton
      label={`Note: ${note.text}`}
      style={[styles.target, targetStyle]}
      onPress={onPress}
    >
      <View
        style={[styles.disc, { width: diameter, height: diameter, backgroundColor: note.color }]}
      >
        {NOTE_GLYPH_RECTS.map((rect) => (
          <View key={rect.y} style={[getRectStyle(rect), styles.glyph]} />
        ))}
      </View>
    </OverlayButton>
  );
}

interface AnnotationOverlayProps {
  page: DisplayedPage;
  annotations: Annotation[];
  onOpenNote: (note: Annotation) => void;
}

export function AnnotationOverlay(props: AnnotationOverlayProps): ReactNode {
  const { page, onOpenNote } = props;
  const annotations = props.annotations.filter(({ pageIndex }) => pageIndex === page.pageIndex);
  return (
    <>
      {annotations
        .filter(({ type }) => type !== 'note')
        .map((mark) => (
          <Mark key={mark.id} geometry={mark} color={mark.color} pageSize={page.size} />
        ))}
      {annotations
        .filter(({ type }) => type === 'note')
        .map((note) => (
          <NoteMarker key={note.id} note={note} page={page} onPress={() => onOpenNote(note)} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADIUS.pill, boxShadow: '0 1px 3px rgba(15, 23, 42, 0.3)' },
  glyph: { backgroundColor: NOTE_GLYPH_COLOR },
});
