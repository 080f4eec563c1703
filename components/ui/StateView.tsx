import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/context/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  /** The next step: buttons or a field. */
  children?: ReactNode;
}

/** An empty, error or done state, centred in the space that remains. */
export function StateView({
  title,
  message,
  icon,
  tone = 'blue',
  illustration,
  children,
}: StateViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? <IconTile icon={icon} tone={tone} size="large" /> : illustration}
      </View>
      <Text variant="title" role="heading" aria-live="polite" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  picture: { alignItems: 'center', paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
