import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBindLogger } from '../../../data/queries/gateway';
import { useSite } from '../../../data/queries/sites';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/types';

/** The server normalizes both values and checks their characters. */
function createSchema(t: TFunction): z.ZodObject<{ mn: z.ZodString; password: z.ZodString }> {
  const requiredText = z.string().trim().min(1, t('common.required'));
  return z.object({ mn: requiredText, password: requiredText });
}

export function LoggerBindingScreen({ route }: ScreenProps<'LoggerBinding'>): ReactNode {
  const { t } = useTranslation();
  const { siteId, mn } = route.params;
  const siteQuery = useSite(siteId);
  const bindLogger = useBindLogger(siteId);
  const form = useForm({
    resolver: zodResolver(createSchema(t)),
    defaultValues: { mn: mn ?? '', password: '' },
  });
  return (
    <FormScreen
      title={t('gateway.logger.title')}
      subtitle={siteQuery.data?.name}
      form={form}
      save={values => bindLogger.mutateAsync(values)}
    >
      {mn ? <Notice tone="warning" message={t('gateway.logger.changeConsequence')} /> : null}

      <FormTextField
        control={form.control}
        name="mn"
        label={t('gateway.logger.mn')}
        hint={t('gateway.logger.mnHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('gateway.logger.password')}
        hint={t('gateway.logger.passwordHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />

      <Notice tone="neutral" icon="lock-open" message={t('gateway.logger.unencrypted')} />
    </FormScreen>
  );
}
