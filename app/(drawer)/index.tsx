import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function LibraryScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Sheaf" />
    </Screen>
  );
}
