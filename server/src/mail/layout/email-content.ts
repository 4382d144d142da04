/** The content of an email, from which both its HTML and its text part are rendered. */
export interface EmailContent {
  senderName: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A one-time code, shown large. */
  code?: string;
  footnote: string;
}
