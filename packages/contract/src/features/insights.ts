import { rateKinds } from '@city-gas/rules/bill-arithmetic';
import { billLineKinds, readingMethods } from '@city-gas/rules/insights';
import { comparisonBases, differenceCauses } from '@city-gas/rules/insights-comparison';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { amountKrw, calendarDate, householdParams, period } from '../fields.ts';
import { billParams } from './bills.ts';
import { previousReading } from './readings.ts';
import { tariff } from './tariffs.ts';

const dateRange = z.object({ startsOn: calendarDate, endsOn: calendarDate });
const conversion = z.object({ correctionFactor: z.number(), heatValue: z.number() });

const rateLine = dateRange.extend({
  kind: z.enum(rateKinds),
  energyMj: z.number(),
  rateKrwPerMj: z.number(),
  amountKrw,
});

const explanation = z.object({
  amountKrw,
  usageM3: z.number(),
  usagePeriod: dateRange.nullable(),
  meterNo: z.string().nullable(),
  readingMethod: z.enum(readingMethods).nullable(),
  previousReading: z.int().nullable(),
  currentReading: z.int().nullable(),
  isUsageVerified: z.boolean().describe('The two readings differ by usageM3'),
  correctionFactor: z.number().nullable(),
  heatValue: z.number().nullable(),
  energyMj: z.number().nullable(),
  segments: z
    .array(conversion.extend({ usageM3: z.number(), energyMj: z.number() }))
    .describe('Empty unless they reproduce usageM3 and energyMj'),
  rateLines: z.array(rateLine).describe('Empty unless the tariffs reproduce the usage charge'),
  lines: z.array(z.object({ kind: z.enum(billLineKinds), amountKrw: z.int() })),
  isTotalVerified: z.boolean().describe('The lines add up to amountKrw'),
});

const billFigures = z.object({
  amountKrw: z.int(),
  usageM3: z.number(),
  dayCount: z.int().nullable(),
  priceKrwPerM3: z.number().nullable().describe('The average usage charge, with VAT'),
});

const cause = z.enum(differenceCauses);

const comparison = z.object({
  basis: z.enum(comparisonBases),
  earlierPeriod: period,
  earlier: billFigures,
  current: billFigures,
  differenceKrw: z.int(),
  parts: z
    .array(z.object({ cause, amountKrw: z.int() }))
    .describe('They add up to differenceKrw. Empty if the bills lack the detail.'),
  mainCause: cause.nullable(),
  hasEstimatedReading: z.boolean().describe('A compared bill is based on an estimated reading'),
});
export type Comparison = z.infer<typeof comparison>;

const estimateFacts = z.object({
  today: calendarDate,
  pricing: z.object({
    tariffs: z.array(tariff).describe('Oldest first'),
    conversion: conversion.nullable().describe('From the latest bill that states one'),
  }),
  meter: z
    .object({
      previous: previousReading,
      usualUsageM3: z.number().nullable(),
      billingPeriod: dateRange.describe('The usage period that the next reading will close'),
    })
    .nullable()
    .describe('Null if no reading is known'),
});
export type EstimateFacts = z.infer<typeof estimateFacts>;

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /bills/:id/insights': {
    summary: 'Explain a bill, and compare it with last month and the same month last year',
    access: 'user',
    params: billParams,
    response: z.object({ explanation, comparisons: z.array(comparison) }),
  },
  'GET /customers/:no/estimate-facts': {
    summary: 'Get what a client needs to turn a meter reading into an estimated amount',
    access: 'household',
    params: householdParams,
    response: estimateFacts,
  },
} satisfies EndpointTable;
