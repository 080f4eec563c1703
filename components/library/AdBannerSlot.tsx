import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { AdBanner } from '@/lib/services/adSlot';

/** Without an ad it takes only the bottom inset. */
export function AdBannerSlot(): ReactNode {
  const { adSlot } = useServices();
  const { adConsent } = useSettings().settings;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [banner, setBanner] = useState<AdBanner | null>(null);

  useEffect(() => {
    void adSlot.show(adConsent).then(setBanner);
    return () => adSlot.hide();
  }, [adSlot, adConsent]);

  return (
    <View testID="ad-slot" style={{ paddingBottom: insets.bottom }}>
      {banner && (
        <View
          style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Text variant="caption" color="textSecondary">
            {banner.label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 50, alignItems: 'center', justifyContent: 'center', borderTopWidth: 1 },
});
