import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteDetail } from '../../../../data/api/types';
import { useDeleteSite } from '../../../../data/queries/siteAdministration';
import { useSite } from '../../../../data/queries/sites';
import { ListRow, RowGroup } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { getUsableData, QueryContent } from '../../../components/QueryState';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { SITE_TYPE_ICONS } from '../../sites/appearance';
import { SiteStatusPill } from '../../sites/SiteStatusPill';
import { ConfirmedAction } from '../common/ConfirmedAction';
import { SummaryCard } from '../common/SummaryCard';
import { DevicesSection, OperatorsSection, PointsSection } from './SiteSections';

export function AdminSiteScreen({ navigation, route }: ScreenProps<'AdminSite'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const siteQuery = useSite(siteId);
  return (
    <Screen
      title={t('admin.site.title')}
      subtitle={siteQuery.data?.name}
      dataUpdatedAt={siteQuery.dataUpdatedAt}
      actions={[
        {
          icon: 'edit',
          label: t('admin.site.edit'),
          disabled: !getUsableData(siteQuery),
          onPress: () => navigation.navigate('SiteForm', { siteId }),
        },
      ]}
    >
      <ScrollBody onRefresh={siteQuery.refetch}>
        <QueryContent query={siteQuery} skeletonHeights={[160, 112, 168, 168]}>
          {site => (
            <>
              <SiteSummary site={site} />
              <OperatorsSection site={site} />
              <DevicesSection site={site} />
              <PointsSection site={site} />
              <SiteActions site={site} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

function SiteSummary({ site }: { site: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const intervalDays = site.inspectionIntervalDays;
  return (
    <>
      <SummaryCard
        icon={SITE_TYPE_ICONS[site.type]}
        title={site.name}
        pills={
          <>
            <Pill tone="primary" label={t(`sites.types.${site.type}`)} />
            <SiteStatusPill status={site.status} />
          </>
        }
        details={[
          { icon: 'place', text: site.addressText },
          { icon: 'my-location', text: `${site.lat.toFixed(6)}, ${site.lng.toFixed(6)}` },
          {
            icon: 'event-repeat',
            text: intervalDays ? t('admin.site.inspectedEvery', { count: intervalDays }) : null,
          },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="router"
          title={t('admin.site.gateway')}
          subtitle={t(
            site.lastReportAt ? 'admin.site.gatewayDescription' : 'admin.site.gatewayNeverReported',
          )}
          onPress={() => navigation.navigate('Gateway', { siteId: site.id })}
        />
      </RowGroup>
    </>
  );
}

function SiteActions({ site }: { site: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const deleteSite = useDeleteSite();
  const siteId = site.id;

  /** Also closes the deleted site's detail screen, if this one was opened from it. */
  function closeSiteScreens(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'SiteDetail' ? 2 : 1);
  }

  return (
    <>
      <Section title={t('admin.site.more')}>
        <RowGroup>
          <ListRow
            icon="content-copy"
            title={t('admin.site.copy')}
            subtitle={t('admin.site.copyDescription')}
            onPress={() => navigation.navigate('CopySite', { siteId })}
          />
          <ListRow
            icon="history"
            title={t('admin.links.AuditLog.title')}
            subtitle={t('admin.site.auditLogDescription')}
            onPress={() => navigation.navigate('AuditLog', { siteId, siteName: site.name })}
          />
        </RowGroup>
      </Section>
      <ConfirmedAction
        label={t('admin.site.delete')}
        question={t('admin.deleteQuestion', { name: site.name })}
        consequences={t('admin.site.deleteConsequences', { returnObjects: true })}
        confirmLabel={t('common.delete')}
        runAction={() => deleteSite.mutateAsync(siteId)}
        onDone={closeSiteScreens}
      />
    </>
  );
}
