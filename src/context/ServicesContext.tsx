import { createContext } from 'react';
import type { AudioEngine } from '../audio/audioEngine';
import type { CrashReporter } from '../crashReports/crashReporter';
import type { Repository } from '../storage/repository';
import { useRequiredContext } from './useRequiredContext';

/** Everything that touches the device. An entry point creates it and hands it to `App`. */
export interface Services {
  audioEngine: AudioEngine;
  repository: Repository;
  crashReporter: CrashReporter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
