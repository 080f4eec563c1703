import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** The app has no links of its own, so an unknown address can only come from another app. */
export default function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}
