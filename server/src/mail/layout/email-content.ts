export interface EmailDetail {
  label: string;
  /** A row without a value is omitted. */
  value: string | null;
  /** Qualifies the value, such as the zone of a time. */
  note?: string;
}

export interface EmailSection {
  title: string;
  /** A section without text is omitted. */
  text: string | null;
}

export interface EmailAction {
  label: string;
  url: string;
}

/** The content of an email, in display order. Its HTML and text parts are both rendered from it. */
export interface EmailContent {
  senderName: string;
  subject: string;
  /** The absolute address of a decorative raster image. */
  coverUrl?: string;
  heading?: string;
  paragraphs: string[];
  /** A one-time code, shown large. */
  code?: string;
  /** Groups of rows, with a rule between them. */
  detailGroups?: EmailDetail[][];
  action?: EmailAction;
  sections?: EmailSection[];
  footnote: string;
}

/** What is left of an email's content when its sender and footnote follow from its recipient. */
export type EmailBody = Omit<EmailContent, 'senderName' | 'footnote'>;
