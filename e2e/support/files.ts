import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Presses the button that opens the document picker, and picks a file. */
export async function chooseFile(page: Page, buttonName: RegExp, name: string, content: Buffer | string) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Returns an import file with one pump and `pointCount` points at each site. */
export function buildImportCsv(siteCount: number, pointCount: number) {
  const rows = ['站点名称,站点类型,纬度,经度,设备编码,设备名称,设备类型,测点编码,测点名称,单位,上限'];
  for (let site = 1; site <= siteCount; site++) {
    rows.push(`${site} 号泵房,污水泵房,${30 + site / 100},119.7,pump1,提升泵,水泵,,,,`);
    for (let point = 1; point <= pointCount; point++) {
      rows.push(`,,,,,,,${String(point).padStart(3, '0')},液位 ${point},m,5`);
    }
  }
  return rows.join('\r\n');
}
