import { addMinutes } from '@city-gas/rules/calendar';
import { PAYMENT_TIMEOUT_MINUTES } from '@city-gas/rules/pay';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client';
import type { Sender } from '../src/ports/senders.ts';
import type { Providers, Services } from '../src/services.ts';

/** Returns `providers` with senders that count their messages by channel and result. */
export function addSenderMetrics(providers: Providers): Providers {
  const counter = new Counter({
    name: 'city_gas_messages_sent_total',
    help: 'Messages handed to a provider, by its immediate answer',
    labelNames: ['channel', 'result'],
  });

  function countMessages<Message>(channel: string, sender: Sender<Message>): Sender<Message> {
    counter.inc({ channel, result: 'accepted' }, 0);
    return {
      ...sender,
      async sendMessages(messages) {
        try {
          const results = await sender.sendMessages(messages);
          for (const { status } of results) counter.inc({ channel, result: status });
          return results;
        } catch (error) {
          counter.inc({ channel, result: 'retryable' }, messages.length);
          throw error;
        }
      },
    };
  }

  return {
    ...providers,
    smsSender: countMessages('sms', providers.smsSender),
    messengerSender: countMessages('messenger', providers.messengerSender),
    pushSender: countMessages('push', providers.pushSender),
  };
}

export function addRequestMetrics(app: FastifyInstance): void {
  const histogram = new Histogram({
    name: 'city_gas_request_duration_seconds',
    help: 'HTTP response times',
    labelNames: ['status'],
    buckets: [0.01, 0.05, 0.25, 1, 5, 15],
  });
  app.addHook('onResponse', (_request, reply, done) => {
    histogram.observe({ status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}

/** Each query reads a partial index or a small table, and returns one `value`. */
const databaseGauges = [
  {
    name: 'city_gas_queue_age_seconds',
    help: 'How long the oldest due message or range of reminders has waited',
    buildQuery: (now: Date) =>
      sql`
      select extract(epoch from ${now} - least(
        (select min(due_at) from message_batches where due_at <= ${now}),
        (select min(created_at) from reminder_ranges)
      )) as value`,
  },
  {
    name: 'city_gas_urgent_queue_age_seconds',
    help: 'How long the oldest due verification code or safety page has waited',
    buildQuery: (now: Date) => sql`
      select extract(epoch from ${now} - min(due_at)) as value from message_batches
      where lane = 'urgent' and due_at <= ${now}`,
  },
  {
    name: 'city_gas_stuck_payments',
    help: 'Payments that are still pending after their timeout',
    buildQuery: (now: Date) => sql`
      select count(*) as value from payments
      where status = 'pending' and created_at < ${addMinutes(now, -PAYMENT_TIMEOUT_MINUTES)}`,
  },
  {
    name: 'city_gas_open_payment_incidents',
    help: 'Differences from the payment gateway that staff have not resolved',
    buildQuery: () => sql`select count(*) as value from payment_incidents where state = 'open'`,
  },
  {
    name: 'city_gas_unacknowledged_reports',
    help: 'Gas smell reports that nobody has acknowledged',
    buildQuery: () =>
      sql`select count(*) as value from reports where state = 'received' and kind = 'gasSmell'`,
  },
];

/** A server of its own for `GET /metrics`, so that the public port never exposes it. */
export function createMetricsServer({ db, clock, log }: Services): FastifyInstance {
  collectDefaultMetrics();
  for (const { name, help, buildQuery } of databaseGauges) {
    new Gauge({
      name,
      help,
      async collect() {
        try {
          const { rows } = await buildQuery(clock.now()).$castTo<{ value: unknown }>().execute(db);
          this.set(Number(rows[0]?.value ?? 0));
        } catch (error) {
          // The process's own metrics matter most while the database is down.
          log.warn({ err: error, metric: name }, 'Metric query failed');
          this.set(Number.NaN);
        }
      },
    });
  }
  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
