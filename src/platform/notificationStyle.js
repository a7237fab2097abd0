import { colors } from '../theme/colors';

/** A drawable in android/app/src/main/res/drawable/. */
export const NOTIFICATION_ICON = 'ic_notification';

export const NOTIFICATION_COLOR = colors.cobalt;
