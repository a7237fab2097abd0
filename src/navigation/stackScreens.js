import { UnsentChangesScreen } from '../screens/UnsentChanges/UnsentChangesScreen';

/**
 * The screens that cover the tab bar, by route name. `path` is the screen's deep link, and
 * `isModal` makes it rise from the bottom.
 */
export const stackScreens = {
  UnsentChanges: { component: UnsentChangesScreen },
};
