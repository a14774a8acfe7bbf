import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';

export const ledgerKind = z.enum(['app', 'bankCounter', 'autoDebit', 'reversal', 'refund']);

export const errors = {
  creditExceeded: { status: 409, title: "The amount exceeds the contract's credit." },
} satisfies ErrorTable;

export const endpoints = {} satisfies EndpointTable;
