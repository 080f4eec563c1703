import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal } from 'react-native';

import { AppProviders } from '@/context/AppProviders';

import { registerCleanup } from './cleanup';
import type { TestContext } from './testLibrary';

// The engines are real, so a job can take seconds.
configure({ asyncUtilTimeout: 20_000 });

/** Starts the app at `route`, on the library of `context`. Timers are real. */
export async function renderApp({ services }: TestContext, route = '/') {
  const { unmountAsync } = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  jest.useRealTimers();
  // The engines settle between a test's steps, which React would report as updates outside act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCleanup(unmountAsync);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Follows Android: the top modal takes the event, and otherwise the `BackHandler` listeners do. */
export async function pressSystemBack() {
  const topModal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible !== false);
  await act(async () => {
    if (topModal) topModal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
