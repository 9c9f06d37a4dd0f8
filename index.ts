// Order matters: each import runs before the next one is loaded.
import '@/platform/polyfills';
import '@/platform/monitoring/start';
import 'expo-router/entry';
