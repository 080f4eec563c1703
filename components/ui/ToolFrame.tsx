import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/context/theme';

import { Footer } from './Footer';
import { Header } from './Header';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface ToolFrameProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: ReactNode;
  /** Pinned above the keyboard and the gesture bar. */
  footer?: ReactNode;
  /** The body fills the frame, without margins or scrolling. */
  isFullBleed?: boolean;
  onBack?(): void;
  children: ReactNode;
}

/** The frame of every screen that has a back button. */
export function ToolFrame({
  icon,
  tone = 'blue',
  footer,
  isFullBleed,
  children,
  ...headerProps
}: ToolFrameProps): ReactNode {
  return (
    <Screen>
      <Header
        {...headerProps}
        leading={icon && <IconTile icon={icon} tone={tone} size="small" />}
      />
      {isFullBleed ? (
        <View style={styles.fullBleed}>{children}</View>
      ) : (
        <ScrollBody hasFooter={Boolean(footer)}>{children}</ScrollBody>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ fullBleed: { flex: 1, overflow: 'hidden' } });
