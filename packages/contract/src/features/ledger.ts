import type { EndpointTable, ErrorTable } from '../endpoint.ts';

export const errors = {
  creditExceeded: { status: 409, title: "The amount exceeds the contract's credit." },
} satisfies ErrorTable;

export const endpoints = {} satisfies EndpointTable;
