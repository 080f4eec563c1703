import { registerRootComponent } from 'expo';

import { createRoot } from '@/context/createRoot';
import { createDeviceServices } from '@/device/createDeviceServices';

registerRootComponent(createRoot(createDeviceServices()));
