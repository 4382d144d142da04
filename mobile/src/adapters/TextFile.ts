export interface TextFile {
  /** With its extension, from which iOS infers the type. */
  fileName: string;
  mimeType: string;
  content: string;
}
