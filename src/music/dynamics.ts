export const DYNAMICS = ['p', 'mf', 'f'] as const;
export type Dynamic = (typeof DYNAMICS)[number];

/** Linear gain of each dynamic, before the `musicVolume` setting is applied. */
export const DYNAMIC_VOLUMES: Record<Dynamic, number> = { p: 0.3, mf: 0.6, f: 1 };
