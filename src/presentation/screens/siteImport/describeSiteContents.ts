import type { TFunction } from 'i18next';

export function describeSiteContents(t: TFunction, deviceCount: number, pointCount: number): string {
  return `${t('siteImport.deviceCount', { count: deviceCount })} · ${t('siteImport.pointCount', {
    count: pointCount,
  })}`;
}
