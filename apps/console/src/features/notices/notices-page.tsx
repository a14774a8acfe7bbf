import { useMessages } from '../../i18n/messages.ts';
import { ButtonRow } from '../../ui/decision-buttons.tsx';
import { SecondaryText } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { CreateNoticeButton, DeleteNoticeButton, EditNoticeButton } from './notice-buttons.tsx';

export function NoticesPage() {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <Page
      title={t.notices.title}
      description={t.notices.description}
      actions={<CreateNoticeButton />}
    >
      <PagedList
        endpoint="GET /office/notices"
        emptyText={t.notices.empty}
        columns={[
          {
            label: t.title,
            render: (notice) => (
              <>
                {notice.title}
                <SecondaryText>{notice.titleEn}</SecondaryText>
              </>
            ),
          },
          { label: t.notices.publishedAt, render: (notice) => format.dateTime(notice.publishedAt) },
          {
            label: t.state,
            render: (notice) =>
              notice.isScheduled ? (
                <StateBadge tone="warning" label={t.notices.scheduled} />
              ) : (
                <StateBadge tone="success" label={t.notices.published} />
              ),
          },
          {
            label: t.actions,
            align: 'right',
            render: (notice) => (
              <ButtonRow>
                <EditNoticeButton notice={notice} />
                <DeleteNoticeButton notice={notice} />
              </ButtonRow>
            ),
          },
        ]}
      />
    </Page>
  );
}
