import type { CrashReport } from './crashReport';

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns `setting` if it is an HTTPS URL, and null otherwise, which disables sending. */
export function parseEndpointUrl(setting: string | undefined): string | null {
  return setting?.startsWith('https://') ? setting : null;
}

/** Resolves to whether the server accepted `reports` within `timeoutMs`. Never rejects. */
export async function postCrashReports(
  endpointUrl: string,
  reports: readonly CrashReport[],
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(endpointUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ reports }),
      // A cookie set by the server would identify the device.
      credentials: 'omit',
      signal: controller.signal,
    });
    return response.ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}
