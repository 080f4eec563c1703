import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Modal } from 'react-native';

import { createAppProviders } from '@/context/createAppProviders';
import type { Document } from '@/lib/model/document';

import { registerCleanup } from './cleanup';
import type { TestContext } from './testLibrary';

// The engines are real, so a job can take seconds.
configure({ asyncUtilTimeout: 20_000 });

async function mountRoot(wrapper: ReturnType<typeof createAppProviders>, route: string) {
  const { unmountAsync } = renderRouter('./app', { initialUrl: route, wrapper });
  jest.useRealTimers();
  // The engines settle between a test's steps, which React would report as updates outside act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCleanup(unmountAsync);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Starts the app at `route`, on the library of `context`. Timers are real. */
export async function renderApp({ services }: TestContext, route = '/') {
  const wrapper = createAppProviders(services);
  await mountRoot(wrapper, route);
  return {
    /** Follows Android after a change of font size or language: a new root in the same process. */
    async recreateActivity() {
      await screen.unmountAsync();
      await mountRoot(wrapper, '/');
    },
  };
}

export function renderTool(context: TestContext, document: Document, toolId: string) {
  return renderApp(context, `/document/${document.id}/${toolId}`);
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
