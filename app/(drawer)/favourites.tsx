import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawerHeader } from '@/components/drawer/DrawerHeader';
import { DocumentBrowser } from '@/components/library/DocumentBrowser';
import { PageStackIllustration } from '@/components/library/PageStackIllustration';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';

export default function FavouritesScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <DocumentBrowser
      isFavouritesOnly
      header={<DrawerHeader title="Favourites" />}
      emptyState={
        <StateView
          illustration={<PageStackIllustration icon="star-outline" tone="amber" />}
          title="No favourites yet"
          message="Open a document's menu in the Library and choose Add to favourites."
        >
          <Button label="Go to Library" variant="text" onPress={() => router.navigate('/')} />
        </StateView>
      }
      footer={<View style={{ height: insets.bottom }} />}
    />
  );
}
