import { execFileSync } from 'node:child_process';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

/** Runs every config plugin as `expo prebuild` does, without writing a native project. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const { _internal: internal }: IntrospectedConfig = JSON.parse(output);
  const { manifest } = internal.modResults.android.manifest;
  return { manifest, application: manifest.application?.[0], ...internal.modResults.ios };
}

const { manifest, application, infoPlist } = introspectConfig();

describe('the Android manifest', () => {
  it('requests only network access and audio settings', () => {
    const permissionNames = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(permissionNames?.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
    ]);
  });

  it('declares no service', () => {
    expect(application?.service ?? []).toEqual([]);
  });

  it('disables backup and device transfer', () => {
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('disables predictive back', () => {
    expect(application?.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});

describe('Info.plist', () => {
  it('asks for no permission', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('does not expose the Documents directory', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  it('is in French', () => {
    expect(infoPlist.CFBundleDevelopmentRegion).toBe('fr');
  });
});
