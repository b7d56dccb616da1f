import { createAudioEngine } from './audio/createAudioEngine';
import { expoAudioBackend } from './audio/expoAudioBackend';
import type { Services } from './context/ServicesContext';
import type { CrashReporter } from './crashReports/crashReporter';
import { createDeviceRepository } from './storage/createDeviceRepository';

export function createDeviceServices(crashReporter: CrashReporter): Services {
  return {
    audioEngine: createAudioEngine(expoAudioBackend),
    repository: createDeviceRepository(),
    crashReporter,
  };
}
