import { createCrashReport } from './crashReport';

const ENVIRONMENT = { appVersion: '1.0.0', platform: 'ios' };
const NOW = new Date('2027-01-10T17:42:13.000Z');
const PROFILE_ID = '3f0c6a52-8d1e-4b7a-9c35-1e2f4a6b8d90';
const INSTALLATION_ID = '9A1B2C3D-1111-2222-3333-444455556666';
const BUNDLE_PATH = `/var/containers/Bundle/Application/${INSTALLATION_ID}/Volette.app/main.jsbundle`;

function createHermesError(message: string): Error {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    `    at saveProfile (address at ${BUNDLE_PATH}:1:48213)`,
    '    at forEach (native)',
    `    at anonymous (address at ${BUNDLE_PATH}:1:977)`,
  ].join('\n');
  return error;
}

it('holds the version, platform, date, error type and frames, and nothing else', () => {
  const error = createHermesError(`Cannot save Léa (${PROFILE_ID})`);
  expect(createCrashReport(error, ENVIRONMENT, NOW)).toEqual({
    appVersion: '1.0.0',
    platform: 'ios',
    date: '2027-01-10',
    errorType: 'TypeError',
    stackFrames: ['saveProfile:1:48213', 'anonymous:1:977'],
  });
});

it.each([
  ['a message that resembles a frame', createHermesError('Failed\n    at Tom (profile:1:2)')],
  ['the name of the error', Object.assign(createHermesError('Failed'), { name: 'Tom' })],
  ['a thrown string', 'Tom'],
  ['a thrown object', { name: 'Tom', stack: '    at Tom (profile:1:2)' }],
])('omits a profile name in %s', (_description, error) => {
  expect(JSON.stringify(createCrashReport(error, ENVIRONMENT, NOW))).not.toContain('Tom');
});

it('keeps the frames when the message is empty', () => {
  expect(createCrashReport(createHermesError(''), ENVIRONMENT, NOW).stackFrames).toHaveLength(2);
});
