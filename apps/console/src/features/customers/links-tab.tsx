import type { Customer } from '@city-gas/contract/features/customers';
import { useHasRole } from '../../api/auth-provider.ts';
import { useMessages } from '../../i18n/messages.ts';
import { PhoneLink } from '../../ui/fields.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { type Column, ItemTable } from '../../ui/item-table.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

type Link = Customer['links'][number];

function RemoveLinkButton({ id, userName }: Link) {
  const t = useMessages(messages);
  return (
    <FormDialogButton
      isDestructive
      label={t.removeLink}
      title={t.removeLinkTitle(userName)}
      description={t.removeLinkDescription}
      endpoint="DELETE /office/links/:id"
      defaultValues={{}}
      buildRequest={() => ({ params: { id } })}
      submitLabel={t.removeLink}
      successMessage={t.linkRemoved}
    />
  );
}

export function LinksTab({ links }: Customer) {
  const t = useMessages(messages);
  const format = useFormat();
  const canRemoveLinks = useHasRole(['billing']);
  const columns: Column<Link>[] = [
    { label: t.userName, render: (link) => <b>{link.userName}</b> },
    { label: t.loginId, render: (link) => link.loginId },
    { label: t.phone, render: ({ phone }) => phone && <PhoneLink phone={phone} /> },
    { label: t.linkedAt, render: (link) => format.dateTime(link.linkedAt) },
  ];
  if (canRemoveLinks)
    columns.push({
      label: t.actions,
      align: 'right',
      render: (link) => <RemoveLinkButton {...link} />,
    });
  return (
    <ItemTable items={links} columns={columns} getKey={(link) => link.id} emptyText={t.noLinks} />
  );
}
