import type { ResponseOf } from '@city-gas/contract/types';
import type { Region } from '@city-gas/rules/regions';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ItemTable } from '../../ui/item-table.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { dayMessages } from './day-messages.ts';
import { useVisitColumns } from './visit-columns.tsx';

export type CapacityChange = ResponseOf<'PUT /office/centres/:region/days/:date'>;

interface AffectedVisitsDialogProps {
  region: Region;
  change: CapacityChange;
  onClose: () => void;
}

export function AffectedVisitsDialog({ region, change, onClose }: AffectedVisitsDialogProps) {
  const t = useMessages(dayMessages);
  const format = useFormat();
  const columns = useVisitColumns();
  const { date } = change.day;
  // Refetched after each decision, so that a rescheduled or cancelled visit leaves the list.
  const query = useApiQuery('GET /office/centres/:region/days/:date/visits', {
    params: { region, date },
  });
  const affectedIds = new Set(change.affectedVisits.map((visit) => visit.id));
  return (
    <Dialog open fullWidth maxWidth="lg" onClose={onClose}>
      <DialogTitle>{t.affectedTitle(format.dateWithWeekday(date))}</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 1.5 }}>{t.affectedDescription}</DialogContentText>
        <QueryView query={query}>
          {({ items }) => (
            <ItemTable
              items={items.filter(({ id }) => affectedIds.has(id))}
              columns={Object.values(columns)}
              getKey={({ id }) => id}
              emptyText={t.affectedEmpty}
            />
          )}
        </QueryView>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{t.dismiss}</Button>
      </DialogActions>
    </Dialog>
  );
}
