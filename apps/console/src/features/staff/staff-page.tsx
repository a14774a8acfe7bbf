import type { StaffInvitation, StaffMember } from '@city-gas/contract/features/staff';
import { buildSetupUrl } from '@city-gas/rules/staff';
import { useState } from 'react';
import { BooleanInput, required, TextInput } from 'react-admin';
import { useSession } from '../../api/auth-provider.ts';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ButtonRow } from '../../ui/decision-buttons.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { RoleInput } from './role-input.tsx';
import { SecretDialog } from './secret-dialog.tsx';

interface InvitationProps {
  onInvitation: (invitation: StaffInvitation) => void;
}

function MemberState({ member }: { member: StaffMember }) {
  const t = useMessages(messages);
  if (member.isDisabled) return <StateBadge tone="neutral" label={t.disabled} />;
  if (!member.isSetUp) return <StateBadge tone="warning" label={t.setupPending} />;
  return <StateBadge tone="success" label={t.active} />;
}

function AddMemberButton({ onInvitation }: InvitationProps) {
  const t = useMessages(messages);
  return (
    <FormDialogButton
      isMainAction
      label={t.addMember}
      title={t.addMember}
      endpoint="POST /office/staff"
      defaultValues={{ name: '', loginId: '', role: 'billing' as const }}
      buildRequest={(body) => ({ body })}
      submitLabel={t.createSetupLink}
      onSuccess={onInvitation}
    >
      <TextInput source="name" label={t.name} autoFocus validate={required()} />
      <TextInput
        source="loginId"
        label={t.loginId}
        helperText={t.loginIdHint}
        autoComplete="off"
        validate={required()}
      />
      <RoleInput />
    </FormDialogButton>
  );
}

function MemberActions({ member, onInvitation }: { member: StaffMember } & InvitationProps) {
  const t = useMessages(messages);
  const { id, name, role, isDisabled, version } = member;
  // A reset of one's own sign-in would end the session before the setup link is shown.
  const canReset = useSession()?.id !== id && !isDisabled;
  return (
    <ButtonRow>
      {canReset && (
        <FormDialogButton
          label={t.reset}
          title={t.resetTitle(name)}
          description={t.resetDescription}
          endpoint="POST /office/staff/:id/reset"
          defaultValues={{}}
          buildRequest={() => ({ params: { id } })}
          submitLabel={t.reset}
          onSuccess={onInvitation}
        />
      )}
      <FormDialogButton
        label={t.edit}
        title={t.editTitle(name)}
        endpoint="PATCH /office/staff/:id"
        defaultValues={{ name, role, isDisabled, version }}
        buildRequest={(body) => ({ params: { id }, body })}
        submitLabel={t.save}
        successMessage={t.saved}
      >
        <TextInput source="name" label={t.name} validate={required()} />
        <RoleInput />
        <BooleanInput source="isDisabled" label={t.disabled} helperText={t.disableHint} />
      </FormDialogButton>
    </ButtonRow>
  );
}

export function StaffPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const query = useApiQuery('GET /office/staff', {});
  const [invitation, setInvitation] = useState<StaffInvitation>();
  const columns: Column<StaffMember>[] = [
    { label: t.name, render: (member) => <b>{member.name}</b> },
    { label: t.loginId, render: (member) => member.loginId },
    { label: t.role, render: (member) => t.roles[member.role] },
    { label: t.state, render: (member) => <MemberState member={member} /> },
    { label: t.createdAt, render: (member) => format.dateTime(member.createdAt) },
    {
      label: t.actions,
      align: 'right',
      render: (member) => <MemberActions member={member} onInvitation={setInvitation} />,
    },
  ];

  return (
    <Page
      title={t.staffTitle}
      description={t.staffDescription}
      actions={<AddMemberButton onInvitation={setInvitation} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <ItemTable items={items} columns={columns} getKey={(member) => member.id} />
        )}
      </QueryView>
      {invitation && (
        <SecretDialog
          title={t.setupLink(invitation.name)}
          description={t.setupLinkDescription}
          secret={buildSetupUrl(window.location.origin, invitation.setupToken)}
          onClose={() => setInvitation(undefined)}
        />
      )}
    </Page>
  );
}
