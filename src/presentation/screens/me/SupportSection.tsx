import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSupportContacts } from '../../../data/queries/settings';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useContactLinks } from '../../hooks/useContactLinks';

function SupportContacts(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useSupportContacts();
  const { callPhoneNumber, composeMail, failedContact } = useContactLinks();
  if (!data) {
    return error ? <ErrorNotice error={error} onRetry={() => refetch()} /> : <Skeleton heights={[124]} />;
  }
  const { supportPhone, supportEmail } = data;
  if (!supportPhone && !supportEmail) {
    return <Notice tone="neutral" message={t('me.support.notConfigured')} />;
  }
  return (
    <>
      <RowGroup>
        {supportPhone ? (
          <ListRow
            icon="call"
            tone="success"
            title={t('me.support.call')}
            subtitle={supportPhone}
            onPress={() => callPhoneNumber(supportPhone)}
          />
        ) : null}
        {supportEmail ? (
          <ListRow
            icon="mail"
            tone="success"
            title={t('me.support.mail')}
            subtitle={supportEmail}
            onPress={() => composeMail(supportEmail)}
          />
        ) : null}
      </RowGroup>
      {failedContact && <Notice tone="warning" message={t('me.support.noApp', { contact: failedContact })} />}
    </>
  );
}

export function SupportSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('me.support.title')}>
      <SupportContacts />
    </Section>
  );
}
