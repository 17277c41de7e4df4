import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type StandardCode, useStandardCodes } from '../../../../data/queries/standardCodes';
import { SelectField } from '../../../components/Select';

interface StandardCodeFieldProps {
  code: string;
  /** Receives undefined for a custom point. */
  onSelect: (standardCode: StandardCode | undefined) => void;
}

/** Offers the HJ 212 quantities. It shows the one that has the point's current `code`, if any does. */
export function StandardCodeField({ code, onSelect }: StandardCodeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { data: standardCodes = [], isError } = useStandardCodes(i18n.language);
  const findStandardCode = (value: string): StandardCode | undefined =>
    standardCodes.find(standardCode => standardCode.code === value);
  return (
    <SelectField
      label={t('admin.point.standardCode')}
      hint={t(isError ? 'admin.point.standardCodesFailed' : 'admin.point.standardCodeHint')}
      value={findStandardCode(code)?.code ?? ''}
      onChange={value => onSelect(findStandardCode(value))}
      options={[
        { value: '', label: t('admin.point.customCode') },
        ...standardCodes.map(entry => ({ value: entry.code, label: `${entry.name} · ${entry.code}` })),
      ]}
    />
  );
}
