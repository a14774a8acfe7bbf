import type { Language } from '@city-gas/rules/languages';

export interface PaperField {
  label: string;
  /** A field whose value is `null` is omitted. */
  value: string | null;
  isFullWidth?: boolean;
}

export interface PaperRow {
  label: string;
  detail?: string;
  amount: string;
}

export interface PaperTable {
  title: string;
  rows: PaperRow[];
  total: PaperRow;
}

/** What differs between a bill, a receipt and a certificate, as formatted text. */
export interface PaperContent {
  title: string;
  headline: { label: string; amount: string; remarks: string[] };
  fieldGroups: { title: string; fields: PaperField[] }[];
  /** A table without rows is omitted. */
  tables: PaperTable[];
  notes: string[];
  /** A closing statement, which is followed by the date of issue and the supplier's name. */
  attestation?: string;
}

/** Plain data, so that it can be posted to the rendering thread. */
export interface Paper extends PaperContent {
  language: Language;
  supplierName: string;
  issueDate: string;
  footer: string;
  createdAt: Date;
}
