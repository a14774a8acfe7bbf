import type { OnCallList } from '@city-gas/contract/features/reports';
import { languages } from '@city-gas/rules/languages';
import { MAX_ON_CALL_COUNT } from '@city-gas/rules/reports';
import { ArrayInput, required, SelectInput, SimpleFormIterator, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { PhoneLink } from '../../ui/fields.tsx';
import { FormDialogButton } from '../../ui/form-dialog.tsx';
import { ItemTable } from '../../ui/item-table.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { messages } from './messages.ts';

function ContactInputs() {
  const t = useMessages(messages);
  const contacts = useWatch<OnCallList, 'items'>({ name: 'items' });
  return (
    <ArrayInput source="items" label={false} validate={required()}>
      <SimpleFormIterator
        resource="on-call"
        // react-admin shows the reorder and remove buttons only on hover.
        sx={{ '& .RaSimpleFormIterator-action': { visibility: 'visible' } }}
        inline
        disableClear
        disableAdd={contacts.length >= MAX_ON_CALL_COUNT}
        getItemLabel={(index) => String(index + 1)}
      >
        <TextInput source="name" label={t.name} validate={required()} />
        <TextInput source="phone" label={t.phone} type="tel" validate={required()} />
        <SelectInput
          source="language"
          label={t.language}
          choices={languages.map((id) => ({ id, name: t.languages[id] }))}
          translateChoice={false}
          defaultValue="ko"
          validate={required()}
        />
      </SimpleFormIterator>
    </ArrayInput>
  );
}

export function OnCallPage() {
  const t = useMessages(messages);
  const query = useApiQuery('GET /office/on-call', {});
  const editButton = query.data && (
    <FormDialogButton
      isMainAction
      maxWidth="md"
      label={t.editOnCall}
      title={t.onCallTitle}
      endpoint="PUT /office/on-call"
      defaultValues={query.data}
      buildRequest={(body) => ({ body })}
      submitLabel={t.save}
      successMessage={t.saved}
    >
      <ContactInputs />
    </FormDialogButton>
  );
  return (
    <Page title={t.onCallTitle} description={t.onCallDescription} actions={editButton}>
      <QueryView query={query}>
        {({ items }) => (
          <ItemTable
            items={items.map((contact, index) => ({ ...contact, position: index + 1 }))}
            getKey={(contact) => contact.position}
            columns={[
              { label: t.position, render: (contact) => contact.position },
              { label: t.name, render: (contact) => contact.name },
              { label: t.phone, render: (contact) => <PhoneLink phone={contact.phone} /> },
              { label: t.language, render: (contact) => t.languages[contact.language] },
            ]}
          />
        )}
      </QueryView>
    </Page>
  );
}
