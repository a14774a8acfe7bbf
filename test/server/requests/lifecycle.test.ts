import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createLink, createOfficeClient, createUser } from '../../support/factories.ts';
import { pdfContent, uploadFile } from '../../support/files.ts';
import { claimRefund, createHouseholdInCredit } from '../../support/requests.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const rejection = { state: 'rejected', version: 1, reply: '예금주가 달라요.' } as const;

/** Files a claim with one PDF, in a household that has a second member. */
async function createClaim(server: TestServer) {
  const author = await createHouseholdInCredit(server);
  const member = await createUser(server);
  await createLink(server, member, author.contract);
  const file = await uploadFile(author.api, '통장 사본.pdf', pdfContent);
  const { id } = await claimRefund(author, { attachments: [file.id] });
  const office = await createOfficeClient(server, 'billing');
  return { author, member, office, params: { ...author.params, id, fileId: file.id } };
}

test('a sixth attachment is refused', async ({ server }) => {
  const attachments = Array.from({ length: 6 }, () => randomUUID());

  const claim = claimRefund(await createHouseholdInCredit(server), { attachments });

  await expect(claim).rejects.toMatchObject({ code: 'tooManyAttachments', field: 'attachments' });
});

test('a file can be attached to only one request', async ({ server }) => {
  const { author, params } = await createClaim(server);

  const claim = claimRefund(author, { attachments: [params.fileId] });

  await expect(claim).rejects.toMatchObject({ code: 'fileUnavailable' });
});

test('the author and billing staff can download an attachment', async ({ server }) => {
  const { author, office, params } = await createClaim(server);
  const request = { params, responseType: 'arraybuffer' } as const;

  const downloads = [
    await author.api('GET /requests/:id/attachments/:fileId', request),
    await office('GET /office/customers/:no/requests/:id/attachments/:fileId', request),
  ];

  expect(downloads.map((content) => Buffer.from(content))).toEqual([pdfContent, pdfContent]);
});

test("a household member sees nothing of another member's request", async ({ server }) => {
  const { member, params } = await createClaim(server);
  const notFound = { code: 'notFound' };

  expect(await member.api('GET /customers/:no/requests', { params, query: {} })).toEqual({
    items: [],
  });
  await expect(member.api('GET /requests/:id', { params })).rejects.toMatchObject(notFound);
  await expect(
    member.api('GET /requests/:id/attachments/:fileId', { params }),
  ).rejects.toMatchObject(notFound);
});

test("one's own request gives no access to another request's file", async ({ server }) => {
  const { author, params } = await createClaim(server);
  const { params: otherParams } = await createClaim(server);

  const download = author.api('GET /requests/:id/attachments/:fileId', {
    params: { id: params.id, fileId: otherParams.fileId },
  });

  await expect(download).rejects.toMatchObject({ code: 'notFound' });
});

test('a rejection needs a reply', async ({ server }) => {
  const { office, params } = await createClaim(server);

  const decision = office('PATCH /office/requests/:id', {
    params,
    body: { ...rejection, reply: ' ' },
  });

  await expect(decision).rejects.toMatchObject({ code: 'required', field: 'reply' });
});

test('only the author is told of a decision', async ({ server }) => {
  const { author, office, params } = await createClaim(server);

  await office('PATCH /office/requests/:id', { params, body: rejection });
  await server.runDueWork();

  const messages = server.inbox.filter((message) => message.text.includes('반려 처리됐어요'));
  expect(messages.map((message) => message.to)).toEqual([author.user.phone]);
});

test.for([
  { seenVersion: 1, hasUnseenUpdate: true },
  { seenVersion: 2, hasUnseenUpdate: false },
])(
  'after the author sees version $seenVersion of 2, hasUnseenUpdate is $hasUnseenUpdate',
  async ({ seenVersion, hasUnseenUpdate }, { server }) => {
    const { author, office, params } = await createClaim(server);
    await office('PATCH /office/requests/:id', { params, body: rejection });

    await author.api('PUT /requests/:id/seen', { params, body: { version: seenVersion } });

    expect(await author.api('GET /requests/:id', { params })).toMatchObject({ hasUnseenUpdate });
  },
);

test.for([
  { date: '2029-06-15', remainingCount: 1 },
  { date: '2029-06-17', remainingCount: 0 },
])(
  'of a request closed on 2026-06-16, $remainingCount remain with their files on $date',
  async ({ date, remainingCount }, { server }) => {
    const { office, params } = await createClaim(server);
    await office('PATCH /office/requests/:id', { params, body: rejection });

    for (const time of ['10:00', '11:00']) {
      server.setSeoulTime(`${date}T${time}`);
      await server.runDueWork();
    }

    expect(await server.db.selectFrom('requests').select('id').execute()).toHaveLength(
      remainingCount,
    );
    expect(await server.db.selectFrom('files').select('id').execute()).toHaveLength(remainingCount);
  },
);
