import { MINUTES, ROOT, run } from './project';

it(
  'passes expo-doctor’s offline checks',
  async () => {
    const report = await run(ROOT, 'expo-doctor', ['--verbose'], {
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./refuseFetch'))}`,
      EXPO_DOCTOR_ENABLE_DIRECTORY_CHECK: '0',
      EXPO_DOCTOR_WARN_ON_NETWORK_ERRORS: '1',
    });
    // The schema comes from Expo's server.
    expect(new Set(report.match(/(?<=^✖ ).*/gm))).toEqual(
      new Set(['Check Expo config (app.json/ app.config.js) schema']),
    );
    expect(report).toContain('✔ Check that packages match versions required by installed Expo SDK');
  },
  3 * MINUTES,
);
