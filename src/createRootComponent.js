import { removeTemporaryFiles } from './adapters/device/temporaryFiles';
import App from './App';
import StartupErrorScreen from './screens/account/StartupErrorScreen';
import { startRuntime } from './startRuntime';

/** `createAdapters` throws when the build lacks a setting, which the root component then shows. */
export const createRootComponent = (createAdapters) => {
  removeTemporaryFiles().catch(console.warn);
  let element;
  try {
    element = <App {...startRuntime(createAdapters())} />;
  } catch (error) {
    element = <StartupErrorScreen error={error} />;
  }
  const Root = () => element;
  return Root;
};
