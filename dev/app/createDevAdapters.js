import { createDeviceAdapters } from '../../src/adapters/device/createDeviceAdapters';
import { authPersistence } from '../../src/adapters/firebase/authPersistence';
import { getPorts } from '../settings';
import { createEmulatorAdapters } from './emulatorAdapters';
import { createLocalMediaStore } from './localMediaStore';
import { mockGoogleIdentity } from './mockGoogleIdentity';
import { registerLocalFiles } from './registerLocalFiles';

export const createDevAdapters = () => {
  const ports = getPorts(process.env.EXPO_PUBLIC_PORT_OFFSET);
  const adapters = {
    ...createDeviceAdapters(),
    ...createEmulatorAdapters({ ports, persistence: authPersistence }),
    googleIdentity: mockGoogleIdentity,
  };
  if (process.env.EXPO_PUBLIC_MEDIA_STORE === 'local') {
    const { functions } = adapters;
    adapters.mediaStore = registerLocalFiles(createLocalMediaStore(), { functions, ports });
  }
  return adapters;
};
