import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ACTION = 'com.google.android.gms.settings.ADS_PRIVACY';

/** Android hides other apps' screens unless the manifest names them, and Settings links to this one. */
const withAdSettingsQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    if (!JSON.stringify(queries).includes(ACTION)) {
      queries.intent = [...(queries.intent ?? []), { action: [{ $: { 'android:name': ACTION } }] }];
    }
    return mod;
  });

export default withAdSettingsQuery;
