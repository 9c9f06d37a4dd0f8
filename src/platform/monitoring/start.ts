// Installs the loader that `import()` needs on web. Without it the SDK's chunk is never fetched.
import 'expo';

import { startMonitoring } from '.';

// A module of its own, so that it runs before the screens are loaded.
void startMonitoring();
