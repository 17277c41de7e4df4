import type { Site, User } from '../../../../data/api/types';

/** Why no operator would get a site's alarm e-mails. */
export type CoverageGap = 'noOperator' | 'noEmail';

export const COVERAGE_GAPS: readonly CoverageGap[] = ['noOperator', 'noEmail'];

/** `users` is undefined while loading, and then only a missing operator can be detected. */
export function getCoverageGap(site: Site, users: readonly User[] | undefined): CoverageGap | null {
  if (site.operatorIds.length === 0) {
    return 'noOperator';
  }
  return users && !getOperators(site, users).some(operator => operator.email) ? 'noEmail' : null;
}

export function getOperators(site: Site, users: readonly User[] = []): User[] {
  return users.filter(user => site.operatorIds.includes(user.id));
}
