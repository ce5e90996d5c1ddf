// The support routes, against the real server.
import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import type { AdminTicket } from '@deaf-quran/core/api/support';
import { TICKET_LIMITS } from '@deaf-quran/core/support/tickets';

import { buyPro, refundPro } from '../testing/pro';
import { startTestServer, type TestServer, type TestUser } from '../testing/testServer';

interface Caller {
  token?: string;
  headers?: Record<string, string>;
}

let server: TestServer;
let admin: TestUser;
let user: TestUser;
beforeEach(async () => {
  server = await startTestServer({ now: Date.UTC(2027, 0, 1) });
  admin = await server.signUpAdmin();
  user = await server.signUp();
});
afterEach(() => server.close());

const withPass = (pass: string | null | undefined): Caller => ({ headers: { 'x-pro-pass': pass ?? '' } });
const send = (caller: Caller, body: object = { message: 'Help' }) =>
  server.call('POST', '/api/tickets', { ...caller, body });
const listed = async (caller: Caller) => (await server.call('GET', '/api/tickets', caller)).body.tickets;
const answer = (id: string, reply: string) =>
  server.call('PUT', `/api/admin/tickets/${id}/reply`, { ...admin, body: { reply } });
const queue = async (query = '') => (await server.call('GET', `/api/admin/tickets${query}`, admin)).body;

describe('sending', () => {
  it('keeps the text as it was written, once however often it is sent', async () => {
    const ticket = { id: randomUUID(), topic: 'video', message: "<b>الفيديو</b>\n🤲 '; drop table tickets" };
    const answers = await Promise.all([send(user, ticket), send(user, ticket)]);
    expect(answers.map(({ body }) => body.id)).toEqual([ticket.id, ticket.id]);
    expect(await listed(user)).toMatchObject([{ ...ticket, status: 'open', reply: null }]);
  });

  it('takes 1 to 2,000 characters', async () => {
    const statusOf = async (message: string) => (await send(user, { message })).status;
    expect(await statusOf(' \n')).toBe(400);
    expect(await statusOf('ب'.repeat(2001))).toBe(400);
    expect(await statusOf('ب')).toBe(200);
    expect(await statusOf('ب'.repeat(2000))).toBe(200);
  });

  it('decides priority itself', async () => {
    expect((await send(user, { message: 'Help', priority: true })).body.priority).toBe(false);
    await buyPro(server, user.token);
    expect((await send(user)).body.priority).toBe(true);
  });

  it('takes a guest only with Pro, who can still read the reply after Pro ends', async () => {
    expect((await send({})).status).toBe(401);
    expect((await send(withPass('made-up'))).status).toBe(401);
    const { pass, receipt } = await buyPro(server);
    const { body } = await send(withPass(pass));
    expect(body.priority).toBe(true);

    await refundPro(server, receipt);
    await answer(body.id, 'Refunded');
    expect((await send(withPass(pass))).status).toBe(401);
    expect(await listed(withPass(pass))).toMatchObject([{ reply: 'Refunded' }]);
  });

  it('moves a device’s guest tickets to the account that signs in, and deletes them with it', async () => {
    const device = withPass((await buyPro(server)).pass);
    await send(device, { message: 'As a guest' });
    await send({ ...device, token: user.token }, { message: 'Signed in' });
    expect(await listed(user)).toHaveLength(2);
    expect(await listed(device)).toEqual([]);

    await server.call('DELETE', '/api/account', { ...user, body: { password: user.password } });
    expect((await queue()).counts.open).toBe(0);
  });

  it('forgets a guest’s ticket 90 days after its answer, and no other', async () => {
    const device = withPass((await buyPro(server)).pass);
    await answer((await send(device, { message: 'Answered' })).body.id, 'Done');
    await answer((await send(user, { message: 'Of an account' })).body.id, 'Done');
    await send(device, { message: 'Waiting' });
    async function keptAfter(days: number) {
      server.clock.advance(days * 86_400_000);
      await server.context.jobs.runDue();
      const rows = await server.context.db
        .selectFrom('tickets')
        .select('message')
        .orderBy('message')
        .execute();
      return rows.map(({ message }) => message);
    }
    expect(await keptAfter(89)).toHaveLength(3);
    expect(await keptAfter(2)).toEqual(['Of an account', 'Waiting']);
  });

  it("never gives away another's ticket", async () => {
    const { id } = (await send(user)).body;
    const other = await server.signUp();
    expect((await send(other, { id, message: 'Mine' })).body).toMatchObject({ code: 'id_taken' });
    expect(await listed(other)).toEqual([]);
  });

  it('limits unanswered tickets, but still knows a retry', async () => {
    const first = { id: randomUUID(), message: 'First' };
    await send(user, first);
    for (let count = 1; count < TICKET_LIMITS.open; count++) await send(user);
    expect((await send(user)).body.code).toBe('too_many_tickets');
    expect((await send(user, first)).status).toBe(200);
    expect(await listed(user)).toHaveLength(TICKET_LIMITS.open);
  });
});

describe('answering', () => {
  it('queues priority first, then oldest', async () => {
    const guest = withPass((await buyPro(server)).pass);
    for (const [caller, message] of [
      [user, 'free 1'],
      [guest, 'pro 1'],
      [user, 'free 2'],
      [guest, 'pro 2'],
    ] as const) {
      server.clock.advance(1000);
      await send(caller, { message });
    }
    const tickets: AdminTicket[] = (await queue()).tickets;
    expect(tickets.map(({ message }) => message)).toEqual(['pro 1', 'pro 2', 'free 1', 'free 2']);
    expect([tickets[0]?.sender, tickets[2]?.sender]).toEqual([
      null,
      { displayName: 'Maryam', email: user.email },
    ]);
    expect((await queue('?offset=3')).tickets).toHaveLength(1);
  });

  it("tells the user's devices, and keeps a newer reply unread", async () => {
    const { id } = (await send(user)).body;
    const { cursor } = (await server.call('GET', '/api/changes', user)).body;
    const markRead = (caller: Caller, repliedAt: string) =>
      server.call('PUT', `/api/tickets/${id}/read`, { ...caller, body: { repliedAt } });

    const first = (await answer(id, 'One')).body;
    const second = (await answer(id, 'Two')).body;
    expect((await server.call('GET', `/api/changes?since=${cursor}`, user)).body.touched).toEqual([
      'tickets',
    ]);

    await markRead(user, first.repliedAt);
    await markRead(await server.signUp(), second.repliedAt);
    expect(await listed(user)).toMatchObject([{ status: 'answered', reply: 'Two', unread: true }]);
    await markRead(user, second.repliedAt);
    expect(await listed(user)).toMatchObject([{ unread: false }]);
  });

  it('closes a ticket and keeps its reply', async () => {
    const { id } = (await send(user)).body;
    await answer(id, 'Done');
    await server.call('POST', `/api/admin/tickets/${id}/close`, admin);
    expect(await queue('?status=closed')).toMatchObject({
      tickets: [{ id, reply: 'Done', unread: true }],
      counts: { open: 0, answered: 0, closed: 1 },
    });
    expect((await answer(randomUUID(), 'Lost')).status).toBe(404);
  });
});
