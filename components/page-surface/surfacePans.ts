import { createContext } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

/** The surface's scroll and draw gestures, which a drag that starts on an overlay must block. */
export const SurfacePansContext = createContext<PanGesture[]>([]);
