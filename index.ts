import { registerRootComponent } from 'expo';

import { registerBackgroundHandlers } from '@/app/background';
import { Root } from '@/app/root';

registerBackgroundHandlers();
registerRootComponent(Root);
