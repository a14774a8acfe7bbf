import type { ReportKind } from '@city-gas/rules/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms/text-field';
import type { ReportForm } from './use-report-form';

interface ReportFieldsProps {
  kind: ReportKind;
  form: ReportForm;
  /** Rendered after the location. */
  children: ReactNode;
}

export function ReportFields({ kind, form, children }: ReportFieldsProps) {
  const { t } = useTranslation('reports');
  return (
    <>
      <TextField
        form={form}
        name="location"
        label={t(`${kind}.location`)}
        hint={t('locationHint')}
        multiline
        style={{ minHeight: 80 }}
      />
      {children}
      <TextField
        form={form}
        name="contactPhone"
        label={t(`${kind}.contactPhone`)}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField form={form} name="detail" label={t(`${kind}.detail`)} multiline />
    </>
  );
}
