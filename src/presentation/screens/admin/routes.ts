import type { ScreenMap } from '../../navigation/types';
import { AdminScreen } from './AdminScreen';
import { AnnouncementScreen } from './AnnouncementScreen';
import { AuditLogScreen } from './audit/AuditLogScreen';
import { SettingsScreen } from './SettingsScreen';
import { AdminSiteScreen } from './sites/AdminSiteScreen';
import { AdminSitesScreen } from './sites/AdminSitesScreen';
import type { CoverageGap } from './sites/coverage';
import { DeviceFormScreen } from './sites/DeviceFormScreen';
import { PointFormScreen } from './sites/PointFormScreen';
import { SiteFormScreen } from './sites/SiteFormScreen';
import { SiteOperatorsScreen } from './sites/SiteOperatorsScreen';
import { UserFormScreen } from './users/UserFormScreen';
import { UserScreen } from './users/UserScreen';
import { UserSitesScreen } from './users/UserSitesScreen';
import { UsersScreen } from './users/UsersScreen';

export type AdminRoutes = {
  Admin: undefined;
  AdminSites: { coverageGap: CoverageGap } | undefined;
  AdminSite: { siteId: string };
  SiteForm: { siteId: string } | undefined;
  SiteOperators: { siteId: string };
  DeviceForm: { siteId: string; deviceId?: string };
  PointForm: { siteId: string; pointId?: string };
  Users: undefined;
  User: { userId: string };
  UserForm: { userId: string } | undefined;
  UserSites: { userId: string; userName: string };
  Announcement: undefined;
  Settings: undefined;
  AuditLog: { siteId: string; siteName: string } | undefined;
};

export const adminScreens: ScreenMap<AdminRoutes> = {
  Admin: AdminScreen,
  AdminSites: AdminSitesScreen,
  AdminSite: AdminSiteScreen,
  SiteForm: SiteFormScreen,
  SiteOperators: SiteOperatorsScreen,
  DeviceForm: DeviceFormScreen,
  PointForm: PointFormScreen,
  Users: UsersScreen,
  User: UserScreen,
  UserForm: UserFormScreen,
  UserSites: UserSitesScreen,
  Announcement: AnnouncementScreen,
  Settings: SettingsScreen,
  AuditLog: AuditLogScreen,
};
