export interface LegalDocument {
  title: string;
  introduction: string;
  sections: {heading: string; paragraphs: string[]}[];
}
