import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { moveRect, resizeRect, scaleRect } from '@/lib/features/viewer/editRect';
import type { PagePoint, PageRect } from '@/lib/model/geometry';

import { TAP_SLOP_DP } from './createViewportGestures';
import { OverlayButton } from './OverlayButton';
import { SurfacePansContext } from './surfacePans';
import type { DisplayedPage } from './types';

const DRAG_SLOP_DP = 2;
const HANDLE_SIZE = 24;
/** How far a handle's touch target reaches into the box. The rest lies outside it. */
const MAX_HANDLE_OVERLAP = 8;
const DELETE_HANDLE_COLOR = '#475569';
const ACTION_MOVE_STEP = 0.02;
const ACTION_RESIZE_STEP = 0.1;

const BOX_ACTIONS = [
  { name: 'activate' },
  { name: 'moveLeft', label: 'Move left' },
  { name: 'moveRight', label: 'Move right' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'enlarge', label: 'Make larger' },
  { name: 'shrink', label: 'Make smaller' },
  { name: 'delete', label: 'Delete' },
];

type RectEdit = (rect: PageRect, change: PagePoint) => PageRect;

interface EditableBoxProps {
  page: DisplayedPage;
  rect: PageRect;
  label: string;
  /** `#RRGGBB` of the outline and the resize handle. */
  color: string;
  isSelected: boolean;
  hasFixedAspectRatio?: boolean;
  onSelect: () => void;
  /** Called once, when a drag ends. */
  onChange: (rect: PageRect) => void;
  onDelete: () => void;
  children?: ReactNode;
}

function HandleIcon({ icon, color }: { icon: IconName; color: string }): ReactNode {
  return (
    <View style={[styles.handleIcon, { backgroundColor: color }]}>
      <Icon name={icon} size={16} color="#FFFFFF" />
    </View>
  );
}

/** A rectangle on a page that a tap selects, and that can then be moved, resized and deleted. */
export function EditableBox(props: EditableBoxProps): ReactNode {
  const { page, rect, label, color, isSelected, onSelect, onChange, onDelete } = props;
  const [draftRect, setDraftRect] = useState<PageRect | null>(null);
  const surfacePans = use(SurfacePansContext);
  const resize = props.hasFixedAspectRatio ? scaleRect : resizeRect;

  function createDrag(edit: RectEdit): PanGesture {
    const editRect = (event: { translationX: number; translationY: number }): PageRect =>
      edit(rect, { x: event.translationX / page.widthDp, y: event.translationY / page.heightDp });
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(isSelected)
      .maxPointers(1)
      .minDistance(DRAG_SLOP_DP)
      .blocksExternalGesture(...surfacePans)
      .onUpdate((event) => setDraftRect(editRect(event)))
      .onEnd((event, isCompleted) => {
        if (isCompleted) onChange(editRect(event));
      })
      .onFinalize(() => setDraftRect(null));
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_DP)
    .onStart(() => {
      playSelectionHaptic();
      onSelect();
    });

  function resizeByStep(step: number): void {
    onChange(resize(rect, { x: rect.w * step, y: rect.h * step }));
  }

  const handlerByAction: Record<string, () => void> = {
    activate: onSelect,
    moveLeft: () => onChange(moveRect(rect, { x: -ACTION_MOVE_STEP, y: 0 })),
    moveRight: () => onChange(moveRect(rect, { x: ACTION_MOVE_STEP, y: 0 })),
    moveUp: () => onChange(moveRect(rect, { x: 0, y: -ACTION_MOVE_STEP })),
    moveDown: () => onChange(moveRect(rect, { x: 0, y: ACTION_MOVE_STEP })),
    enlarge: () => resizeByStep(ACTION_RESIZE_STEP),
    shrink: () => resizeByStep(-ACTION_RESIZE_STEP),
    delete: onDelete,
  };

  const { x, y, w, h } = draftRect ?? rect;
  const widthDp = w * page.widthDp;
  const heightDp = h * page.heightDp;
  // A small box gets a larger touch area, and its handles move outwards to leave that area free.
  const minTouchSize = isSelected ? TOUCH_TARGET_SIZE : TOUCH_TARGET_SIZE / 2;
  const paddingHorizontal = Math.max(0, (minTouchSize - widthDp) / 2);
  const paddingVertical = Math.max(0, (minTouchSize - heightDp) / 2);
  const handleOverlap = Math.min(MAX_HANDLE_OVERLAP, Math.min(widthDp, heightDp) / 4);
  const getHandleStyle = (corner: PagePoint, offset: number): ViewStyle => ({
    left: corner.x * page.widthDp + offset,
    top: corner.y * page.heightDp + offset,
  });
  const touchAreaStyle: ViewStyle = {
    position: 'absolute',
    left: x * page.widthDp - paddingHorizontal,
    top: y * page.heightDp - paddingVertical,
    paddingHorizontal,
    paddingVertical,
  };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(createDrag(moveRect), tap)}>
        <View collapsable={false} style={[touchAreaStyle, isSelected && styles.raised]}>
          <View
            accessible
            accessibilityRole="button"
            accessibilityLabel={label}
            aria-selected={isSelected}
            accessibilityActions={BOX_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => handlerByAction[nativeEvent.actionName]?.()}
            style={{ width: widthDp, height: heightDp }}
          >
            {props.children}
            {isSelected && <View style={[styles.outline, { borderColor: color }]} />}
          </View>
        </View>
      </GestureDetector>
      {isSelected && (
        <>
          <OverlayButton
            label={`Delete ${label}`}
            style={[
              styles.handle,
              styles.deleteHandle,
              getHandleStyle({ x, y }, handleOverlap - TOUCH_TARGET_SIZE),
            ]}
            onPress={onDelete}
          >
            <HandleIcon icon="close" color={DELETE_HANDLE_COLOR} />
          </OverlayButton>
          <GestureDetector gesture={createDrag(resize)}>
            <View
              accessible
              accessibilityRole="adjustable"
              accessibilityLabel={`Resize ${label}`}
              accessibilityValue={{ text: `${Math.round(w * 100)}% of the page width` }}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                resizeByStep(actionName === 'increment' ? ACTION_RESIZE_STEP : -ACTION_RESIZE_STEP)
              }
              style={[styles.handle, getHandleStyle({ x: x + w, y: y + h }, -handleOverlap)]}
            >
              <HandleIcon icon="arrow-top-left-bottom-right" color={color} />
            </View>
          </GestureDetector>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
  outline: { position: 'absolute', inset: -1, borderWidth: 1.5, borderRadius: 3 },
  handle: { position: 'absolute', width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, zIndex: 1 },
  deleteHandle: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  handleIcon: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
