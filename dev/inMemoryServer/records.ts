/** Builders for API records with valid defaults. */
import { v4 as createUuid } from 'uuid';

import type { Alarm, Device, Point, SiteDetail, User } from '../../src/data/api/types';

export function getTimeAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: createUuid(),
    name: 'Li Wei',
    email: 'operator@example.com',
    phone: null,
    role: 'operator',
    language: 'en',
    notificationsEnabled: true,
    pushToken: null,
    active: true,
    ...fields,
  };
}

export function buildSite(fields: Partial<SiteDetail> = {}): SiteDetail {
  return {
    id: createUuid(),
    name: 'Riverside Pump Room',
    type: 'pump_room',
    lat: 30.6,
    lng: 119.7,
    addressText: '18 East River Road',
    status: 'online',
    lastReportAt: getTimeAgo(0),
    operatorIds: [],
    openAlarmCount: 0,
    criticalAlarmCount: 0,
    topAlarm: null,
    devices: [],
    points: [],
    ...fields,
  };
}

export function buildDevice(fields: Partial<Device> = {}): Device {
  return {
    id: createUuid(),
    siteId: createUuid(),
    code: 'pump1',
    name: 'Pump 1',
    kind: 'pump',
    controllable: true,
    minSet: null,
    maxSet: null,
    setpointUnit: null,
    state: 'stopped',
    stateSince: getTimeAgo(30),
    stateReportedAt: getTimeAgo(0),
    ...fields,
  };
}

export function buildPoint(fields: Partial<Point> = {}): Point {
  return {
    id: createUuid(),
    siteId: createUuid(),
    deviceId: null,
    code: 'level',
    name: 'Wet well level',
    unit: 'm',
    low: 0.5,
    high: 5,
    staleAfterMin: null,
    lastValue: 3,
    lastAt: getTimeAgo(0),
    staleAt: getTimeAgo(-15),
    recentValues: [2, 2.5, 3],
    ...fields,
  };
}

export function buildAlarm(fields: Partial<Alarm> = {}): Alarm {
  return {
    id: createUuid(),
    siteId: createUuid(),
    siteName: 'Riverside Pump Room',
    pointId: createUuid(),
    pointName: 'Wet well level',
    deviceId: null,
    deviceName: null,
    kind: 'high',
    level: 'warning',
    status: 'active',
    value: 6,
    startValue: 6,
    currentValue: 6,
    threshold: 5,
    unit: 'm',
    conditionPersists: true,
    startAt: getTimeAgo(8),
    upgradedAt: null,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    closedBy: null,
    closedByName: null,
    closedAt: null,
    closeNote: null,
    ...fields,
  };
}
