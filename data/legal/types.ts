export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

export interface LegalText {
  summary: string;
  sections: LegalSection[];
}
