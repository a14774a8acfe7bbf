import type { ApiKey } from '@city-gas/contract/features/staff';
import { useState } from 'react';
import { required, TextInput } from 'react-admin';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { RoleInput } from './role-input.tsx';
import { SecretDialog } from './secret-dialog.tsx';

function CreateKeyButton({ onToken }: { onToken: (token: string) => void }) {
  const t = useMessages(messages);
  return (
    <FormDialogButton
      isMainAction
      label={t.createKey}
      title={t.createKey}
      endpoint="POST /office/api-keys"
      defaultValues={{ name: '', role: 'billing' as const }}
      buildRequest={(body) => ({ body })}
      submitLabel={t.create}
      onSuccess={({ token }) => onToken(token)}
    >
      <TextInput
        source="name"
        label={t.name}
        helperText={t.keyNameHint}
        autoFocus
        validate={required()}
      />
      <RoleInput />
    </FormDialogButton>
  );
}

function RevokeKeyButton({ apiKey }: { apiKey: ApiKey }) {
  const t = useMessages(messages);
  return (
    <FormDialogButton
      isDestructive
      label={t.revoke}
      title={t.revokeTitle(apiKey.name)}
      description={t.revokeDescription}
      endpoint="DELETE /office/api-keys/:id"
      defaultValues={{}}
      buildRequest={() => ({ params: { id: apiKey.id } })}
      submitLabel={t.revoke}
      successMessage={t.keyRevoked}
    />
  );
}

export function ApiKeysPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const query = useApiQuery('GET /office/api-keys', {});
  const [newToken, setNewToken] = useState<string>();
  const columns: Column<ApiKey>[] = [
    { label: t.name, render: (apiKey) => <b>{apiKey.name}</b> },
    { label: t.role, render: (apiKey) => t.roles[apiKey.role] },
    {
      label: t.state,
      render: ({ revokedAt }) =>
        revokedAt ? (
          <StateBadge tone="neutral" label={`${t.revoked} · ${format.dateTime(revokedAt)}`} />
        ) : (
          <StateBadge tone="success" label={t.active} />
        ),
    },
    { label: t.createdAt, render: (apiKey) => format.dateTime(apiKey.createdAt) },
    {
      label: t.actions,
      align: 'right',
      render: (apiKey) => !apiKey.revokedAt && <RevokeKeyButton apiKey={apiKey} />,
    },
  ];

  return (
    <Page
      title={t.apiKeysTitle}
      description={t.apiKeysDescription}
      actions={<CreateKeyButton onToken={setNewToken} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <ItemTable
            emptyText={t.noKeys}
            items={items}
            columns={columns}
            getKey={(apiKey) => apiKey.id}
          />
        )}
      </QueryView>
      {newToken && (
        <SecretDialog
          title={t.newKey}
          description={t.newKeyDescription}
          secret={newToken}
          onClose={() => setNewToken(undefined)}
        />
      )}
    </Page>
  );
}
