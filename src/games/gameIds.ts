/** In the order of the stops along the forest path. */
export const GAME_IDS = ['tempo', 'pitch', 'harmony', 'dynamics', 'rhythm', 'memory'] as const;
export type GameId = (typeof GAME_IDS)[number];
