declare global {
  interface Window {
    invariantViolations: Set<string>;
  }
}

/** Runs in the page, and records each broken invariant. `soundPrefixes` maps game ids to key prefixes. */
export function installInvariantMonitor(soundPrefixes: Record<string, string>): void {
  const CHECK_INTERVAL_MS = 20;
  const violations = new Set<string>();
  window.invariantViolations = violations;

  setInterval(() => {
    const screenNames = [...document.querySelectorAll<HTMLElement>('[data-testid^="screen-"]')].map(
      (screen) => screen.dataset.testid?.replace('screen-', '') ?? '',
    );
    const currentScreenName = screenNames.at(-1) ?? '';
    const playingKeys = [...window.audioProbe.players]
      .filter(([element]) => !element.paused)
      .map(([, key]) => key);

    if (screenNames.includes('parent-area')) violations.add('The Parent Area opened.');
    if (screenNames.includes('error')) violations.add('A screen crashed.');
    if (playingKeys.filter((key) => key.startsWith('narr_')).length > 1) {
      violations.add(`Two spoken voices overlap: ${playingKeys}.`);
    }
    if (document.visibilityState === 'hidden' && playingKeys.length > 0) {
      violations.add(`${playingKeys} played in the background.`);
    }
    for (const [gameId, prefix] of Object.entries(soundPrefixes)) {
      const strayKey = playingKeys.find((key) => key.startsWith(prefix));
      if (strayKey && gameId !== currentScreenName) {
        violations.add(`${strayKey} played on the screen ${currentScreenName}.`);
      }
    }
  }, CHECK_INTERVAL_MS);
}
