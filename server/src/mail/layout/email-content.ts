export interface EmailDetail {
  label: string;
  /** A row without a value is omitted. */
  value: string | null;
}

interface EmailSection {
  title: string;
  /** A section without text is omitted. */
  text: string | null;
}

interface EmailAction {
  label: string;
  url: string;
}

/** The content of an email, in display order. Its HTML and text parts are both rendered from it. */
export interface EmailContent {
  senderName: string;
  subject: string;
  heading?: string;
  paragraphs: string[];
  /** A one-time code, shown large. */
  code?: string;
  details?: EmailDetail[];
  action?: EmailAction;
  sections?: EmailSection[];
  footnote: string;
}
