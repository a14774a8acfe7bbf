import type { OfficeVisit } from '@city-gas/contract/features/visits';
import { formatVisitTime, visitStateNames, visitTypeNames } from '@city-gas/rules/visits';
import { Box } from '@mui/material';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { CustomerLink, PhoneLink, SecondaryText } from '../../ui/fields.tsx';
import type { Column } from '../../ui/item-table.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { VisitButtons } from './visit-buttons.tsx';

function StateCell({ visit }: { visit: OfficeVisit }) {
  const t = useMessages(messages);
  const language = useLanguage();
  const { state, technician, handoverReading, cancelReason } = visit;
  const isLinkMissing = visit.type === 'moveIn' && state === 'done' && !visit.isContactLinked;
  return (
    <>
      <RecordState state={state} label={visitStateNames[state][language]} />
      {technician && (
        <SecondaryText>
          {technician.name}{' '}
          <Box component="span" sx={{ whiteSpace: 'nowrap' }}>
            ({technician.staffNo})
          </Box>
        </SecondaryText>
      )}
      {handoverReading !== null && <SecondaryText>{t.reading(handoverReading)}</SecondaryText>}
      {cancelReason && <SecondaryText>{cancelReason}</SecondaryText>}
      {isLinkMissing && <SecondaryText>{t.notLinked}</SecondaryText>}
    </>
  );
}

type ColumnName = 'visit' | 'customer' | 'address' | 'state' | 'actions';

export function useVisitColumns(): Record<ColumnName, Column<OfficeVisit>> {
  const t = useMessages(messages);
  const language = useLanguage();
  const format = useFormat();
  return {
    visit: {
      label: t.time,
      render: (visit) => (
        <Box sx={{ whiteSpace: 'nowrap' }}>
          <b>{formatVisitTime(visit, language)}</b>
          <div>
            {visitTypeNames[visit.type][language]} · {format.region(visit.region)}
          </div>
        </Box>
      ),
    },
    customer: {
      label: t.customer,
      render: ({ customerNo, contractId, contactName, contactPhone }) => (
        <>
          {customerNo && <CustomerLink customerNo={customerNo} contractId={contractId} />}
          <div>
            {contactName} {contactPhone && <PhoneLink phone={contactPhone} />}
          </div>
        </>
      ),
    },
    address: {
      label: t.address,
      render: ({ address, note }) => (
        <>
          {address}
          {note && <SecondaryText>{note}</SecondaryText>}
        </>
      ),
    },
    state: { label: t.state, render: (visit) => <StateCell visit={visit} /> },
    actions: {
      label: t.actions,
      align: 'right',
      render: (visit) => <VisitButtons visit={visit} />,
    },
  };
}
