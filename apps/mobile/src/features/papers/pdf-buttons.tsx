import type { Bill } from '@city-gas/contract/features/bills';
import type { Payment } from '@city-gas/contract/features/pay';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { useFileShare } from '../../api/use-file-share';
import { SubmitButton } from '../../forms/submit-button';
import { useLanguage } from '../../i18n/language';

const appearance = { variant: 'secondary', icon: FileDown } as const;

function describePdf(baseName: string) {
  return { fileName: `${baseName}.pdf`, mimeType: 'application/pdf' };
}

export function BillPdfButton({ bill: { id, period } }: { bill: Bill }) {
  const { t } = useTranslation('papers');
  const query = { language: useLanguage() };
  const sharing = useFileShare('GET /bills/:id/pdf', describePdf(t('fileNames.bill', { period })));
  return (
    <SubmitButton
      {...appearance}
      submission={sharing}
      label={t('saveBill')}
      onPress={() => sharing.share({ params: { id }, query })}
    />
  );
}

export function ReceiptPdfButton({ payment: { id, receiptNo } }: { payment: Payment }) {
  const { t } = useTranslation('papers');
  const query = { language: useLanguage() };
  const sharing = useFileShare(
    'GET /payments/:id/receipt',
    describePdf(t('fileNames.receipt', { receiptNo })),
  );
  return (
    <SubmitButton
      {...appearance}
      submission={sharing}
      label={t('saveReceipt')}
      onPress={() => sharing.share({ params: { id }, query })}
    />
  );
}

export function CertificatePdfButton({ customerNo, year }: { customerNo: string; year: number }) {
  const { t } = useTranslation('papers');
  const query = { language: useLanguage() };
  const sharing = useFileShare(
    'GET /customers/:no/certificates/:year',
    describePdf(t('fileNames.certificate', { year })),
  );
  return (
    <SubmitButton
      {...appearance}
      submission={sharing}
      label={t('certificates.save', { year })}
      onPress={() => sharing.share({ params: { no: customerNo, year }, query })}
    />
  );
}
