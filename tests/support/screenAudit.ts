// Jest computes no layout, so these checks read the props and styles that decide it on the phone.

import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/context/theme';

const CONTROL_ROLE_PATTERN = /^(button|checkbox|radio|switch|adjustable|slider)$/;
const LARGE_FONT_SCALE = 1.3;

function isHost(element) {
  return typeof element.type === 'string';
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getText(element) {
  if (typeof element === 'string') return element;
  return element.props['aria-hidden'] ? '' : element.children.map(getText).join('');
}

function getName(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

function listFields() {
  return screen.UNSAFE_queryAllByType('TextInput');
}

function listControls() {
  return [...screen.queryAllByRole(CONTROL_ROLE_PATTERN), ...listFields()];
}

/** Returns the height that the styles of `element` and its children guarantee. */
function getMinimumHeight(element) {
  if (typeof element === 'string') return 0;
  const childHeights = element.children.map(getMinimumHeight);
  if (!isHost(element)) return Math.max(0, ...childHeights);
  const style = getStyle(element);
  const fillsParent = style.top === 0 && style.bottom === 0;
  if (fillsParent) return Infinity;
  const contentHeight = style.flexDirection?.startsWith('row')
    ? Math.max(0, ...childHeights)
    : childHeights.reduce((sum, height) => sum + height, 0);
  const paddingHeight = 2 * (style.paddingVertical ?? style.padding ?? 0);
  const declaredHeights = [style.height, style.minHeight].filter(Number.isFinite);
  return Math.max(contentHeight + paddingHeight, ...declaredHeights);
}

function hasAncestor(element, predicate) {
  return (
    element.parent !== null && (predicate(element.parent) || hasAncestor(element.parent, predicate))
  );
}

export function listUnlabelledControls() {
  return listControls()
    .filter((control) => getName(control).trim() === '')
    .map((control) => `${control.props.role ?? control.type} ${JSON.stringify(getStyle(control))}`);
}

export function listSmallControls() {
  return listControls()
    .filter((control) => {
      const isNarrow = getStyle(control).width < TOUCH_TARGET_SIZE;
      return isNarrow || getMinimumHeight(control) < TOUCH_TARGET_SIZE;
    })
    .map(getName);
}

/** Returns the fields and footers outside every view that shrinks for the keyboard. */
export function listElementsUnderKeyboard() {
  return [...listFields(), ...screen.queryAllByTestId('footer')]
    .filter((element) => !hasAncestor(element, ({ props }) => props.behavior === 'padding'))
    .map(getName);
}

/** Returns the texts that stop growing below 1.3 x, or whose parent cannot grow with them. */
export function listUnscalableTexts() {
  return screen
    .queryAllByText(/\w/)
    .filter((text) => {
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = text.props;
      let parent = text.parent;
      while (!isHost(parent)) parent = parent.parent;
      const isClipped = getStyle(parent).height < getStyle(text).lineHeight * LARGE_FONT_SCALE;
      return !allowFontScaling || maxFontSizeMultiplier < LARGE_FONT_SCALE || isClipped;
    })
    .map(getText);
}
