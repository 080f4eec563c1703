import type { IconName } from '@/components/ui/Icon';
import type { AnnotationType } from '@/lib/model/annotation';

interface AnnotationStyle {
  label: string;
  icon: IconName;
  hint: string;
  colors: readonly { value: string; label: string }[];
}

const TINT_COLORS = [
  { value: '#FACC15', label: 'Yellow' },
  { value: '#4ADE80', label: 'Green' },
  { value: '#7DD3FC', label: 'Blue' },
  { value: '#F9A8D4', label: 'Pink' },
] as const;

const INK_COLORS = [
  { value: '#DC2626', label: 'Red' },
  { value: '#2563EB', label: 'Blue' },
  { value: '#16A34A', label: 'Green' },
  { value: '#0F172A', label: 'Black' },
] as const;

const DRAG_HINT = 'Drag across text. Two fingers scroll.';

export const ANNOTATION_TYPES: readonly AnnotationType[] = ['highlight', 'underline', 'note'];

export const ANNOTATION_STYLES: Record<AnnotationType, AnnotationStyle> = {
  highlight: { label: 'Highlight', icon: 'marker', hint: DRAG_HINT, colors: TINT_COLORS },
  underline: { label: 'Underline', icon: 'format-underline', hint: DRAG_HINT, colors: INK_COLORS },
  note: {
    label: 'Note',
    icon: 'note-plus-outline',
    hint: 'Tap where the note belongs',
    colors: TINT_COLORS,
  },
};

export const DEFAULT_COLORS: Record<AnnotationType, string> = {
  highlight: TINT_COLORS[0].value,
  underline: INK_COLORS[0].value,
  note: TINT_COLORS[0].value,
};
