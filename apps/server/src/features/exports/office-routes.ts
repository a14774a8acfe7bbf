import { type ExportFormat, exportKinds, getExportFileName } from '@city-gas/rules/exports';
import type { Router } from '../../http/router.ts';
import { createExport } from './create-export.ts';

const contentTypes: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export function addExportOfficeRoutes(router: Router): void {
  for (const kind of exportKinds) {
    const key = `GET /office/exports/${kind}` as const;
    router.add(key, async ({ services, db, request, query, actor, now }) => {
      const auditEvent = { actor, now, action: key, ip: request.ip, target: request.url };
      return {
        fileName: getExportFileName(kind, query),
        contentType: contentTypes[query.format],
        content: await createExport(db, { ...query, kind, cipher: services.cipher, auditEvent }),
      };
    });
  }
}
