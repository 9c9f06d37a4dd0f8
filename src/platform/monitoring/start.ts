import { startMonitoring } from '.';

// A module of its own, so that it runs before the screens are loaded.
void startMonitoring();
