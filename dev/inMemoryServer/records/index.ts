/** Builders for API records with valid defaults. */
export { buildAlarm } from './alarm';
export { buildDevice } from './device';
export { buildPoint } from './point';
export { buildSite } from './site';
export { buildUser } from './user';
export { getTimeAgo } from './time';
