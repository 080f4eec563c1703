import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

const listeners: BackListener[] = [];

/** react-native-web's `BackHandler` only logs an error, so the preview keeps the listeners. */
export function installBackHandler(): void {
  BackHandler.addEventListener = (_eventName, handler) => {
    const listener = handler as BackListener;
    listeners.unshift(listener);
    return {
      remove() {
        if (listeners.includes(listener)) listeners.splice(listeners.indexOf(listener), 1);
      },
    };
  };
}

/** Follows Android's order: the top modal, the newest listener, then the navigator. */
export async function pressSystemBack(): Promise<void> {
  // Deferred for the reason given in `startApp.ts`.
  const { router } = await import('expo-router');
  if (document.querySelector('[aria-modal="true"]')) {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else if (!listeners.some((listener) => listener()) && router.canGoBack()) {
    router.back();
  }
}
