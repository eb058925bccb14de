import { registerRootComponent } from 'expo';

import { createRootComponent } from '../src/createRootComponent';
import { createDevAdapters } from './app/createDevAdapters';

registerRootComponent(createRootComponent(createDevAdapters));
