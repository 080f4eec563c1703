import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DrawerHeader } from '@/components/drawer/DrawerHeader';
import { AppCard } from '@/components/settings/AppCard';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { JpgQualityRow } from '@/components/settings/JpgQualityRow';
import { StorageRow } from '@/components/settings/StorageRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows your phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
] as const;

const AD_CONSENT_OPTIONS = [
  {
    value: 'non_personalised',
    label: 'Not personalised',
    description: 'Ads are not based on your interests',
    icon: 'account-off-outline',
  },
  {
    value: 'personalised',
    label: 'Personalised',
    description: 'Ads may be based on your interests, never on your documents',
    icon: 'account-check-outline',
  },
] as const;

export default function SettingsScreen(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <Screen>
      <DrawerHeader title="Settings" />
      <ScrollBody>
        <AppCard />
        <RowGroup title="Preferences">
          <ChoiceRow
            title="Theme"
            icon="palette-outline"
            tone="indigo"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
          <JpgQualityRow />
          <ChoiceRow
            title="Ads"
            icon="bullhorn-outline"
            tone="amber"
            options={AD_CONSENT_OPTIONS}
            value={settings.adConsent}
            onChange={(adConsent) => updateSettings({ adConsent })}
          />
        </RowGroup>
        <RowGroup title="Storage">
          <StorageRow />
        </RowGroup>
        <RowGroup title="About">
          <ListRow
            title="Privacy"
            icon="shield-check-outline"
            tone="teal"
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            title="Open-source licences"
            icon="license"
            tone="violet"
            onPress={() => router.navigate('/licences')}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary">
          Signatures made in Sheaf are visual marks only. They are not certified or legal
          signatures.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
