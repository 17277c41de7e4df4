import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermanentRefusal } from '../../../data/api/errors';
import { type ImportSummary, useImportSites } from '../../../data/queries/siteImports';
import type { PickedFile } from '../../../domain/adapters/files';
import { MEGABYTE } from '../../../domain/fileSize';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FileField } from '../../components/FileField';
import { Column } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SubmitButton } from '../../components/SubmitButton';
import { useStackNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { hasChanges, ImportCounts, ImportReport } from './ImportReport';
import { TemplateCard } from './TemplateCard';

const LIMIT_MB = 5;

function exceedsLimit(file: PickedFile): boolean {
  return file.sizeBytes > LIMIT_MB * MEGABYTE;
}

function ImportResult({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      title={t('siteImport.title')}
      footer={
        <Button
          size="large"
          label={t('siteImport.done.showSites')}
          onPress={() => navigation.replace('AdminSites')}
        />
      }
    >
      <ScrollBody>
        <Column>
          <EmptyState
            icon="task-alt"
            tone="success"
            title={t('siteImport.done.title')}
            description={t('siteImport.done.description')}
          />
        </Column>
        <ImportCounts summary={summary} />
      </ScrollBody>
    </Screen>
  );
}

export function SiteImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile | null>(null);
  const dryRun = useImportSites({ isDryRun: true });
  const siteImport = useImportSites({ isDryRun: false });

  function checkFile(pickedFile: PickedFile): void {
    setFile(pickedFile);
    siteImport.reset();
    dryRun.reset();
    if (!exceedsLimit(pickedFile)) {
      dryRun.mutate(pickedFile);
    }
  }

  if (siteImport.data) {
    return <ImportResult summary={siteImport.data} />;
  }
  return (
    <Screen
      title={t('siteImport.title')}
      footer={
        file &&
        dryRun.data &&
        hasChanges(dryRun.data) && (
          <>
            <ErrorNotice error={siteImport.error} />
            <SubmitButton
              label={t('siteImport.submit')}
              isLoading={siteImport.isPending}
              onPress={() => siteImport.mutate(file)}
            />
          </>
        )
      }
    >
      <ScrollBody gap={spacing.md}>
        {!dryRun.data && !dryRun.isPending && <TemplateCard />}
        <FileField
          label={t('siteImport.file')}
          hint={t('siteImport.fileHint', { limitMb: LIMIT_MB })}
          error={file && exceedsLimit(file) ? t('documents.file.tooLarge', { limitMb: LIMIT_MB }) : undefined}
          value={file}
          disabled={dryRun.isPending || siteImport.isPending}
          onChange={checkFile}
        />
        <ErrorNotice
          error={dryRun.error}
          onRetry={file && !isPermanentRefusal(dryRun.error) ? () => checkFile(file) : undefined}
        />
        {dryRun.isPending && <Skeleton heights={[140, 76, 76]} />}
        {dryRun.data && <ImportReport summary={dryRun.data} />}
      </ScrollBody>
    </Screen>
  );
}
