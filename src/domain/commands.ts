export type CommandAction = 'start' | 'stop' | 'set';

export type BlockReason = 'notControllable' | 'phoneOffline' | 'siteOffline' | 'pending' | 'lockedOut';

export interface ControlConditions {
  isControllable: boolean;
  isPhoneOnline: boolean;
  isSiteOnline: boolean;
  hasPendingCommand: boolean;
  isLockedOut: boolean;
}

/** Returns why `action` cannot be sent now, or null. The server checks the same conditions again. */
export function getBlockReason(action: CommandAction, conditions: ControlConditions): BlockReason | null {
  if (!conditions.isControllable) {
    return 'notControllable';
  }
  if (!conditions.isPhoneOnline) {
    return 'phoneOffline';
  }
  if (!conditions.isSiteOnline) {
    return 'siteOffline';
  }
  if (conditions.hasPendingCommand) {
    return 'pending';
  }
  return conditions.isLockedOut && action !== 'stop' ? 'lockedOut' : null;
}
