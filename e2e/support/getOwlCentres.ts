import type { Page } from '@playwright/test';
import type { Point } from '../../src/layout/geometry';
import type { Note } from '../../src/music/notes';
import { getLocatorCentre } from './TouchScreen';

export function getOwlCentres(page: Page, notes: readonly Note[]): Promise<Point[]> {
  return Promise.all(notes.map((note) => getLocatorCentre(page.getByTestId(`owl-${note}`))));
}
