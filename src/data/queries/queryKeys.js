/**
 * The root key of every cached resource. A hook appends its own arguments, so invalidating a root
 * refetches each list and detail beneath it.
 */
export const queryKeys = {
  analysis: ['analysis'],
  athletes: ['athletes'],
  badges: ['badges'],
  bestEfforts: ['bestEfforts'],
  blocks: ['blocks'],
  comments: ['comments'],
  crews: ['crews'],
  events: ['events'],
  goals: ['goals'],
  location: ['location'],
  me: ['me'],
  notifications: ['notifications'],
  plans: ['plans'],
  posts: ['posts'],
  presence: ['presence'],
  pushToken: ['pushToken'],
  routes: ['routes'],
  sessions: ['sessions'],
  subscription: ['subscription'],
};
