import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactNode } from 'react';
import { EmptyState } from './query-view.tsx';

export interface Column<Item> {
  label: string;
  render: (item: Item) => ReactNode;
  /** `right` for amounts and for buttons. */
  align?: 'right';
}

interface ItemTableProps<Item> {
  items: readonly Item[];
  columns: Column<Item>[];
  getKey: (item: Item) => string | number;
  emptyText?: string;
}

export function ItemTable<Item>({ items, columns, getKey, emptyText }: ItemTableProps<Item>) {
  if (items.length === 0) return <EmptyState text={emptyText} />;
  return (
    <TableContainer>
      <Table>
        <TableHead>
          <TableRow>
            {columns.map(({ label, align }) => (
              <TableCell key={label} align={align}>
                {label}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {items.map((item) => (
            <TableRow key={getKey(item)} hover>
              {columns.map(({ label, align, render }) => (
                <TableCell key={label} align={align}>
                  {render(item) ?? '–'}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
