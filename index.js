import { registerRootComponent } from 'expo';

import { createProductionAdapters } from './src/adapters/createProductionAdapters';
import { createRootComponent } from './src/createRootComponent';

registerRootComponent(createRootComponent(createProductionAdapters));
