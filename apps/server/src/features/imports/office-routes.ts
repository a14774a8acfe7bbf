import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ImportRun } from '@city-gas/contract/features/imports';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import type { Router } from '../../http/router.ts';
import { formatImportError } from './format-error.ts';
import { formatImport, selectImport } from './history.ts';
import { parseEncoding } from './input/encoding.ts';
import type { ImportSource } from './input/source.ts';
import { runImport } from './run-import.ts';

type FileContext = RouteContext<'POST /office/imports/files/:kind'>;
type BatchContext = RouteContext<'POST /office/imports/batches/:kind'>;

/** A preview returns its errors. A refused import is a 422, so that no program takes it for a success. */
async function importSource(
  { services, db, request, params, actor, now }: FileContext | BatchContext,
  source: ImportSource,
  isPreview: boolean,
): Promise<ImportRun> {
  const action = `${request.method} ${request.routeOptions.url}`;
  const run = await runImport(db, {
    databaseUrl: services.settings.databaseUrl,
    kind: params.kind,
    source,
    isPreview,
    auditEvent: { actor, now, action, ip: request.ip, target: request.url },
  });
  const [firstError] = run.summary.errors;
  if (!firstError || isPreview) return run;
  throw new RequestError('importRefused', {
    detail: formatImportError(firstError),
    values: { importId: run.id, errorCount: run.summary.errorCount },
  });
}

/** Saves the upload first, so that a slow or broken connection never holds a transaction open. */
async function importUpload(context: FileContext): Promise<ImportRun> {
  const { fileName, isPreview } = context.query;
  const encoding = parseEncoding(context.query.encoding);
  const directory = await mkdtemp(path.join(tmpdir(), 'city-gas-import-'));
  try {
    const filePath = path.join(directory, 'upload');
    await writeFile(filePath, context.body);
    return await importSource(
      context,
      { type: 'file', path: filePath, fileName, encoding },
      isPreview,
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function addImportOfficeRoutes(router: Router): void {
  // An import has a transaction of its own, so it runs in `prepare`.
  router.add('POST /office/imports/files/:kind', {
    prepare: importUpload,
    handle: (_, run) => run,
  });

  router.add('POST /office/imports/batches/:kind', {
    prepare: (context) =>
      importSource(context, { type: 'json', rows: context.body.rows }, context.body.isPreview),
    handle: (_, run) => run,
  });

  router.add('GET /office/imports', async ({ db, query }) => {
    let imports = db.selectFrom('imports').selectAll();
    if (query.state) imports = imports.where('state', '=', query.state);
    const page = await fetchPage(imports, { columns: ['id'], direction: 'desc' }, query);
    return { ...page, items: page.items.map(formatImport) };
  });

  router.add('GET /office/imports/:id', async ({ db, params }) =>
    formatImport(await selectImport(db, params.id).executeTakeFirstOrThrow(createNotFoundError)),
  );
}
