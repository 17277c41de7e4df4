import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type Alarm = Schemas['AlarmResponse'];
export type AlarmSummary = Schemas['AlarmSummary'];
export type Device = Schemas['DeviceResponse'];
export type Message = Schemas['MessageResponse'];
export type Point = Schemas['PointResponse'];
export type Site = Schemas['SiteResponse'];
export type SiteDetail = Schemas['SiteDetailResponse'];
export type User = Schemas['UserResponse'];

export type Language = User['language'];
