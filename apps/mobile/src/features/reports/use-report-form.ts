import { MAX_ADDRESS_LENGTH } from '@city-gas/rules/contracts';
import { parsePhone } from '@city-gas/rules/identifiers';
import { MAX_REPORT_TEXT_LENGTH, type ReportKind } from '@city-gas/rules/reports';
import { useState } from 'react';
import { useSubmit } from '../../api/use-submit';
import {
  createOptionalTextSchema,
  createRuleSchema,
  createTextSchema,
  requiredChoiceSchema,
} from '../../forms/schemas';
import { type AppForm, useAppForm } from '../../forms/use-app-form';

interface ReportValues {
  location: string;
  startsOn: string | null;
  contactPhone: string;
  detail: string;
}

export type ReportForm = AppForm<ReportValues>;

export function useReportForm(kind: ReportKind) {
  const [isSent, setIsSent] = useState(false);
  const form = useAppForm<ReportValues>({
    defaultValues: { location: '', startsOn: null, contactPhone: '', detail: '' },
    schemas: {
      location: createTextSchema(MAX_ADDRESS_LENGTH),
      contactPhone: createRuleSchema(parsePhone),
      detail: createOptionalTextSchema(MAX_REPORT_TEXT_LENGTH),
      ...(kind === 'digging' && { startsOn: requiredChoiceSchema }),
    },
  });
  const submission = useSubmit('POST /reports', { form, onSuccess: () => setIsSent(true) });
  const sendReport = form.handleSubmit((values) =>
    submission.submit({ body: { ...values, kind } }),
  );
  return { form, submission, sendReport, isSent };
}
