import { setTimeout } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { Fault } from '../../providers/simulators/simulator.ts';
import type { Cluster } from '../cluster/cluster.ts';
import type { Step } from '../context.ts';
import { incrementCount } from '../journal.ts';

export type ProviderName = keyof Cluster['providers'];

/** Toss refuses every refund for a quarter of the payment keys, which end in a hexadecimal digit. */
function getPermanentFault({ url }: FastifyRequest): Fault | undefined {
  if (!/[0-3]\/cancel$/.test(url)) return undefined;
  return { status: 403, body: { code: 'REFUND_REJECTED' } };
}

export function injectPermanentFaults({ toss, solapi }: Cluster['providers']): void {
  toss.setFaultPolicy(getPermanentFault);
  solapi.statusCodes.getReportCode = ({ to, type }) => {
    const isUnreachable = to.endsWith('0');
    const lacksKakaoTalk = to.endsWith('1') && type === 'ATA';
    return isUnreachable || lacksKakaoTalk ? '3104' : '4000';
  };
}

export function listOutageSteps(providerName: ProviderName): Step[] {
  const faults = ['unavailable', 'hang', 'dropResponse'] as const;
  return faults.map((fault) => async ({ cluster, journal, random }) => {
    const simulator = cluster.providers[providerName];
    const faultName = `provider call: ${providerName} ${fault}`;
    // Reports a count of 0 if no call meets the fault.
    incrementCount(journal.faultCounts, faultName, 0);
    // A partial outage lets a lookup succeed and the confirmation that follows it fail.
    const faultProbability = random.pickItem([0.4, 1]);
    simulator.setFaultPolicy((request) => {
      const permanentFault = getPermanentFault(request);
      if (permanentFault || !random.drawBoolean(faultProbability)) return permanentFault;
      incrementCount(journal.faultCounts, faultName);
      return fault;
    });
    await setTimeout(random.drawInteger(300, 1500));
    simulator.setFaultPolicy(getPermanentFault);
  });
}
