import { checkTariffValue, type TariffField } from '@city-gas/rules/tariffs';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { applyRule, calendarDate, emptyResponse, idParams, version } from '../fields.ts';
import { createListSchema } from '../pagination.ts';

export const tariff = z.object({
  effectiveOn: calendarDate.describe("It applies from this date until the next tariff's"),
  baseFeeKrw: z.int(),
  cookingBandMj: z.int().describe('The energy of a bill that is charged at the cooking rate'),
  cookingRateKrwPerMj: z.number(),
  heatingRateKrwPerMj: z.number(),
  defaultCorrectionFactor: z.number().describe('For estimates, if no bill states one'),
  defaultHeatValue: z.number().describe('MJ per m³. For estimates, if no bill states one.'),
});

const officeTariff = tariff.extend({ id: z.uuid(), version });
export type OfficeTariff = z.infer<typeof officeTariff>;

function createValueInput(field: TariffField) {
  return z.number().transform(applyRule((value: number) => checkTariffValue(field, value)));
}

const tariffInput = tariff.extend({
  baseFeeKrw: createValueInput('baseFeeKrw'),
  cookingBandMj: createValueInput('cookingBandMj'),
  cookingRateKrwPerMj: createValueInput('cookingRateKrwPerMj'),
  heatingRateKrwPerMj: createValueInput('heatingRateKrwPerMj'),
  defaultCorrectionFactor: createValueInput('defaultCorrectionFactor'),
  defaultHeatValue: createValueInput('defaultHeatValue'),
});

export const errors = {
  tariffValueInvalid: { status: 422, title: 'The value is out of range or has too many decimals.' },
  tariffDateTaken: { status: 409, title: 'Another tariff takes effect on that date.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /office/tariffs': {
    summary: 'List the tariffs, newest first',
    access: ['billing'],
    response: createListSchema(officeTariff).extend({
      currentId: z.uuid().nullable().describe('The tariff that applies today'),
      today: calendarDate,
    }),
    isAudited: false,
  },
  'POST /office/tariffs': {
    summary: 'Add a tariff',
    access: ['billing'],
    body: tariffInput,
    response: officeTariff,
  },
  'PUT /office/tariffs/:id': {
    summary: 'Correct a tariff',
    access: ['billing'],
    params: idParams,
    body: tariffInput.extend({ version }),
    response: officeTariff,
  },
  'DELETE /office/tariffs/:id': {
    summary: 'Remove a tariff',
    access: ['billing'],
    params: idParams,
    response: emptyResponse,
  },
} satisfies EndpointTable;
