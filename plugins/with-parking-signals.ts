import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PACKAGE = 'expo.modules.parkingsignals';

const PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
];

type Receiver = NonNullable<AndroidConfig.Manifest.ManifestApplication['receiver']>[number];

function receiver(name: string, exported: 'true' | 'false', actions: string[]): Receiver {
  return {
    $: { 'android:name': `${PACKAGE}.${name}`, 'android:exported': exported },
    'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
  };
}

const isOthers = (entry: { $: { 'android:name': string } }): boolean =>
  !entry.$['android:name'].startsWith(PACKAGE);

/** Declares the receivers and the service of modules/parking-signals. */
const withParkingSignals: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(isOthers),
      // Exported, because the Bluetooth process sends these, and only the system may.
      receiver('LinkReceiver', 'true', [
        'android.bluetooth.device.action.ACL_CONNECTED',
        'android.bluetooth.device.action.ACL_DISCONNECTED',
      ]),
      receiver('MotionReceiver', 'false', [
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
      ]),
    ];
    application.service = [
      ...(application.service ?? []).filter(isOthers),
      {
        $: {
          'android:name': `${PACKAGE}.DetectionService`,
          'android:exported': 'false',
          'android:foregroundServiceType': 'location',
        },
      },
    ];
    const legacyBluetooth = { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' };
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        ({ $ }) => $['android:name'] !== legacyBluetooth['android:name'],
      ),
      { $: legacyBluetooth },
    ];
    return mod;
  });

export default withParkingSignals;
