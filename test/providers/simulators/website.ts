import { startSimulator } from './simulator.ts';

interface Account {
  loginId: string;
  password: string;
  name: string;
  phone: string | null;
}

/** The supplier's website. Its login IDs are case-insensitive. */
export async function startWebsiteSimulator() {
  const credentials = { apiKey: 'simulated-website-key' };
  const accounts = new Map<string, Account>();

  const simulator = await startSimulator((app) => {
    app.post<{ Body: Pick<Account, 'loginId' | 'password'> }>('/auth/login', (request, reply) => {
      if (request.headers.authorization !== `Bearer ${credentials.apiKey}`) {
        return reply.status(401).send({ code: 'invalidApiKey' });
      }
      const account = accounts.get(request.body.loginId.toLowerCase());
      if (!account || account.password !== request.body.password) {
        return reply.status(401).send({ code: 'invalidCredentials' });
      }
      return { loginId: account.loginId, name: account.name, phone: account.phone };
    });
  });

  return {
    ...simulator,
    credentials,
    addAccount(account: Account) {
      accounts.set(account.loginId.toLowerCase(), account);
    },
  };
}
