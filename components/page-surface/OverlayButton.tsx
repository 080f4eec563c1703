import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TAP_SLOP_DP } from './createViewportGestures';

interface OverlayButtonProps {
  label: string;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
  children?: ReactNode;
}

/** A button on a page. Unlike a Pressable, it keeps its tap from the surface's own gestures. */
export function OverlayButton({ label, style, onPress, children }: OverlayButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_DP)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress()}
        style={[style, isPressed && { opacity: 0.6 }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
