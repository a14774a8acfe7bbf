import type { EndpointTable, ErrorTable } from '../endpoint.ts';

export const errors = {} satisfies ErrorTable;

export const endpoints = {} satisfies EndpointTable;
