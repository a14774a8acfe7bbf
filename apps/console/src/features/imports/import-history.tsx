import { formatNumber } from '@city-gas/rules/format';
import type { ImportState } from '@city-gas/rules/imports';
import { useMessages } from '../../i18n/messages.ts';
import { PageLink } from '../../ui/fields.tsx';
import { Section } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { StateBadge, type Tone } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

const tones: Record<ImportState, Tone> = {
  running: 'warning',
  previewed: 'neutral',
  imported: 'success',
  refused: 'danger',
  failed: 'danger',
};

export function ImportStateBadge({ state }: { state: ImportState }) {
  const t = useMessages(messages);
  return <StateBadge tone={tones[state]} label={t.states[state]} />;
}

export function ImportHistory() {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <Section title={t.history}>
      <PagedList
        endpoint="GET /office/imports"
        tabs={{
          source: 'state',
          labels: { imported: t.states.imported, refused: t.states.refused },
        }}
        emptyText={t.noHistory}
        columns={[
          { label: t.startedAt, render: (run) => format.dateTime(run.startedAt) },
          { label: t.kind, render: (run) => t.kinds[run.kind] },
          {
            label: t.file,
            render: (run) => (
              <PageLink to={`/imports/${run.id}`}>{run.fileName ?? t.jsonBatch}</PageLink>
            ),
          },
          { label: t.state, render: (run) => <ImportStateBadge state={run.state} /> },
          { label: t.actor, render: (run) => run.actorName },
          {
            label: t.rowCount,
            align: 'right',
            render: (run) => formatNumber(run.summary.rowCount),
          },
          {
            label: t.total,
            align: 'right',
            render: (run) => (run.kind === 'contracts' ? null : format.won(run.summary.totalKrw)),
          },
        ]}
      />
    </Section>
  );
}
