import * as browserTours from './browserTours';
import * as lockTours from './lockTours';
import * as settingsTours from './settingsTours';
import type { Tour } from './tour';
import * as vaultTours from './vaultTours';

/** Every screen and state, for the layout test and the screenshots. */
export const ALL_TOURS: Record<string, Tour> = {
  ...lockTours,
  ...browserTours,
  ...vaultTours,
  ...settingsTours,
};
