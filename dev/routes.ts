import path from 'node:path';
import { instant, mobilePhoneInput } from '@city-gas/contract/fields';
import { stripSeparators } from '@city-gas/rules/identifiers';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { DevContext } from './context.ts';
import { registerGatewayRoutes } from './gateway-routes.ts';
import { createClockMover } from './move-clock.ts';
import { getSampleTotpCode, sampleStaff } from './sample-data/staff.ts';
import { faultModes } from './stand-ins/fault-mode.ts';

const standInNames = [
  'authService',
  'paymentGateway',
  'smsSender',
  'messengerSender',
  'pushSender',
] as const;

const messageQuery = z.object({ to: z.string().optional() });
const websiteAccount = z.object({
  loginId: z.string(),
  password: z.string(),
  name: z.string(),
  phone: mobilePhoneInput,
});
const clockSetting = z.object({ now: instant });
const faultSetting = z.object({ name: z.enum(standInNames), mode: z.enum(faultModes) });

export async function registerDevRoutes(app: FastifyInstance, context: DevContext): Promise<void> {
  const { standIns, inbox } = context;
  const moveClock = createClockMover(context);
  const typedApp = app.withTypeProvider<ZodTypeProvider>();

  await app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, 'page'),
    prefix: '/dev',
    redirect: true,
    decorateReply: false,
  });

  typedApp.get(
    '/dev/messages',
    { schema: { hide: true, querystring: messageQuery } },
    ({ query: { to } }) => ({
      items: inbox.filter(
        (message) => !to || message.to === to || message.to === stripSeparators(to),
      ),
    }),
  );

  typedApp.get('/dev/state', { schema: { hide: true } }, () => ({
    now: standIns.clock.now(),
    faultModes,
    standIns: standInNames.map((name) => ({ name, mode: standIns[name].faultMode })),
    staff: sampleStaff.map(({ loginId }) => ({ loginId, code: getSampleTotpCode(loginId) })),
  }));

  typedApp.post(
    '/dev/website-accounts',
    { schema: { hide: true, body: websiteAccount } },
    ({ body }) => {
      standIns.authService.addAccount(body);
      return {};
    },
  );

  typedApp.put('/dev/clock', { schema: { hide: true, body: clockSetting } }, async ({ body }) => {
    await moveClock(new Date(body.now));
    return { now: standIns.clock.now() };
  });

  typedApp.put('/dev/faults', { schema: { hide: true, body: faultSetting } }, ({ body }) => {
    standIns[body.name].faultMode = body.mode;
    return {};
  });

  registerGatewayRoutes(app, context);
}
