import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can be a button of its own. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'blue',
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size="small" /> : leading}
      <TitleBlock title={title} subtitle={subtitle} variant={subtitle ? 'label' : 'body'} />
      {value ? (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
          {!trailing && <Icon name="chevron-right" size={20} color={colors.textSecondary} />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '60%', textAlign: 'right' },
});
