export { alarms } from './alarms';
export { common } from './common';
export { me } from './me';
export { messages } from './messages';
export { signIn } from './signIn';
export { sites } from './sites';
export { time } from './time';
export { track } from './track';
