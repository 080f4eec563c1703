import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { DrawingMode, PageDrag, PageLocation } from '@/components/page-surface/types';
import { useOpenDocument, usePageRenderer } from '@/context/documentSession';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useServices } from '@/hooks/useServices';
import { getNoteRect, type MarkGeometry } from '@/lib/features/annotations/annotationAppearance';
import { findMarkAt } from '@/lib/features/annotations/findMarkAt';
import { type MarkType, snapMark } from '@/lib/features/annotations/snapMark';
import type { Annotation, AnnotationType } from '@/lib/model/annotation';
import { showErrorToast } from '@/stores/toast';

import { DEFAULT_COLORS } from './annotationStyles';
import { DraftMark } from './DraftMark';
import { type AnnotationList, useAnnotations } from './useAnnotations';
import { usePageTextQuery } from './usePageTextQuery';

export interface AnnotationEditor extends AnnotationList {
  /** The kind of annotation that a drag or tap adds, or null while reading. */
  activeType: AnnotationType | null;
  colorByType: Record<AnnotationType, string>;
  /** The annotation in the edit sheet. A new note is not in `annotations` yet. */
  editedAnnotation: Annotation | null;
  drawing: DrawingMode | undefined;
  selectType(type: AnnotationType | null): void;
  selectColor(type: AnnotationType, color: string): void;
  editAnnotation(annotation: Annotation | null): void;
  addMark(pageIndex: number, geometry: MarkGeometry): void;
  startNote(location: PageLocation): void;
  handlePageTap(location: PageLocation): void;
}

export function useAnnotationEditor(currentPageIndex: number): AnnotationEditor {
  const services = useServices();
  const queryClient = useQueryClient();
  const documentId = useOpenDocument().document.id;
  const renderer = usePageRenderer();
  const getPageTextQuery = usePageTextQuery();
  const list = useAnnotations(documentId);
  const [activeType, setActiveType] = useState<AnnotationType | null>(null);
  const [colorByType, setColorByType] = useState(DEFAULT_COLORS);
  const [editedAnnotation, editAnnotation] = useState<Annotation | null>(null);
  const markType = activeType === 'note' ? null : activeType;

  // Loaded ahead, so that a drag snaps from its first frame.
  useQuery({ ...getPageTextQuery(currentPageIndex), enabled: markType !== null });

  function createAnnotation(pageIndex: number, geometry: MarkGeometry): Annotation {
    return {
      ...geometry,
      id: services.createUuid(),
      documentId,
      pageIndex,
      color: colorByType[geometry.type],
      text: null,
      createdAt: new Date().toISOString(),
    };
  }

  function addMark(pageIndex: number, geometry: MarkGeometry): void {
    list.applyChange({ before: null, after: createAnnotation(pageIndex, geometry) });
  }

  function addDraggedMark(type: MarkType, drag: PageDrag): void {
    queryClient
      .fetchQuery(getPageTextQuery(drag.pageIndex))
      .then(({ lines, pageSize }) => addMark(drag.pageIndex, snapMark(type, lines, drag, pageSize)))
      .catch(showErrorToast);
  }

  function startNote({ pageIndex, point }: PageLocation): void {
    renderer.loadPageSize(pageIndex).then((pageSize) => {
      const rect = getNoteRect(point, pageSize);
      editAnnotation(createAnnotation(pageIndex, { type: 'note', rect, lineRects: [] }));
    }, showErrorToast);
  }

  return {
    ...list,
    activeType,
    colorByType,
    editedAnnotation,
    editAnnotation,
    addMark,
    startNote,
    drawing: markType
      ? {
          color: colorByType[markType],
          onDraw: (drag) => addDraggedMark(markType, drag),
          renderDraft: (drag) => (
            <DraftMark type={markType} color={colorByType[markType]} drag={drag} />
          ),
        }
      : undefined,
    selectType(type) {
      playSelectionHaptic();
      setActiveType(type);
    },
    selectColor: (type, color) => setColorByType({ ...colorByType, [type]: color }),
    handlePageTap(location) {
      if (activeType === 'note') return startNote(location);
      const marks = list.annotations.filter(({ pageIndex }) => pageIndex === location.pageIndex);
      editAnnotation(findMarkAt(marks, location.point) ?? null);
    },
  };
}
