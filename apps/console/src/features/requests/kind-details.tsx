import type { OfficeRequestDetail } from '@city-gas/contract/features/requests';
import { bankNames } from '@city-gas/rules/banks';
import { normalizeName } from '@city-gas/rules/identifiers';
import { isRequestOpen, splitIntoInstalments } from '@city-gas/rules/requests';
import { Alert } from '@mui/material';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { DetailPanel } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

interface DetailsProps {
  request: OfficeRequestDetail;
}

function RefundDetails({ request }: DetailsProps) {
  const t = useMessages(messages);
  const language = useLanguage();
  const format = useFormat();
  const { amountKrw, creditKrw, bank, accountNo, holderName, payerName } = request;
  if (amountKrw === null || bank === null || holderName === null) return null;
  const isOpen = isRequestOpen(request.state);
  const isHolderThePayer = normalizeName(holderName) === normalizeName(payerName);
  return (
    <>
      <DetailPanel
        details={[
          { label: t.amount, value: format.won(amountKrw) },
          { label: t.credit, value: format.won(creditKrw) },
          { label: t.account, value: `${bankNames[bank][language]} ${accountNo}` },
          { label: t.holderName, value: holderName },
        ]}
      />
      {isOpen && amountKrw > creditKrw && <Alert severity="error">{t.creditTooLow}</Alert>}
      {isOpen && !isHolderThePayer && <Alert severity="warning">{t.holderMismatch}</Alert>}
    </>
  );
}

function InstalmentDetails({ request }: DetailsProps) {
  const t = useMessages(messages);
  const format = useFormat();
  const { amountKrw, owedKrw, instalmentCount, paymentDay } = request;
  if (amountKrw === null || instalmentCount === null || paymentDay === null) return null;
  const { firstKrw, laterKrw } = splitIntoInstalments(amountKrw, instalmentCount);
  return (
    <DetailPanel
      details={[
        { label: t.amount, value: format.won(amountKrw) },
        { label: t.owed, value: format.won(owedKrw) },
        { label: t.plan, value: t.planText(instalmentCount, paymentDay) },
        { label: t.firstInstalment, value: format.won(firstKrw) },
        { label: t.laterInstalments, value: format.won(laterKrw) },
      ]}
    />
  );
}

function MeterReviewDetails({ request }: DetailsProps) {
  const t = useMessages(messages);
  return (
    <DetailPanel
      details={[
        { label: t.readingValue, value: request.readingValue },
        { label: t.previousValue, value: request.previousValue },
        { label: t.meterNo, value: request.meterNo },
      ]}
    />
  );
}

const componentsByKind = {
  refund: RefundDetails,
  instalment: InstalmentDetails,
  meterReview: MeterReviewDetails,
};

export function KindDetails({ request }: DetailsProps) {
  const Details = componentsByKind[request.kind];
  return <Details request={request} />;
}
