/** The distances at which best efforts are kept, by the API's `distanceKey`, shortest first. */
export const STANDARD_DISTANCES_M = { '5k': 5000, '10k': 10_000, half: 21_097.5, marathon: 42_195 };
