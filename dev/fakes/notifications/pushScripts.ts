import { v4 as createUuid } from 'uuid';

import type { PushMessage } from '../../../src/domain/adapters/notifications';

const SCRIPTS = {
  warning: [{ level: 'warning', title: '警告：集水井液位过高', body: '东河泵房 · 5.4 m，限值 5 m' }],
  critical: [{ level: 'critical', title: '严重：1 号提升泵故障', body: '东河泵房' }],
  burst: [
    { level: 'warning', title: '警告：站点离线', body: '西坞污水处理站' },
    { level: 'critical', title: '严重：集水井液位过高', body: '东河泵房 · 6.5 m，限值 5 m' },
    { level: 'warning', title: '警告：出水压力过低', body: '竹海二次供水 · 0.18 MPa，限值 0.2 MPa' },
  ],
} as const;

export type PushScriptName = keyof typeof SCRIPTS;

export const PUSH_SCRIPT_NAMES = Object.keys(SCRIPTS) as PushScriptName[];

/** The server has no record of these messages, so they have no link and a tap opens Messages. */
export function buildScriptedMessages(name: PushScriptName): PushMessage[] {
  return SCRIPTS[name].map(fields => ({ ...fields, id: createUuid(), linkType: null, linkId: null }));
}
