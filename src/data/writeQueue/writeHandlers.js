import { feedWrites } from '../writes/feed';
import { goalWrites } from '../writes/goals';
import { planWrites } from '../writes/plans';
import { profileWrites } from '../writes/profile';
import { sessionWrites } from '../writes/sessions';
import { subscriptionWrites } from '../writes/subscription';

/**
 * Every kind of queued write. The keys are stored on the phone, so a key is never renamed.
 *
 * @type {Record<string, import('./writeQueue').WriteHandler>}
 */
export const writeHandlers = {
  ...feedWrites,
  ...goalWrites,
  ...planWrites,
  ...profileWrites,
  ...sessionWrites,
  ...subscriptionWrites,
};
