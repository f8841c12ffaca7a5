import {LANGUAGES} from '../../lib/Domain/profile';
import {LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS} from '../../locales/legal';
import type {LegalDocument} from '../../locales/legal/legalDocument';

interface LegalPage {
  /** Relative to the repository root. */
  path: string;
  markdown: string;
}

const GENERATED_NOTICE =
  '<!-- Generated from locales/legal by `npx tsx scripts/legalPages`. -->';

function renderMarkdown({
  title,
  introduction,
  sections,
}: LegalDocument): string {
  const blocks = [
    GENERATED_NOTICE,
    `# ${title}`,
    introduction,
    ...sections.flatMap(({heading, paragraphs}, index) => [
      `## ${index + 1}. ${heading}`,
      ...paragraphs,
    ]),
  ];
  return `${blocks.join('\n\n')}\n`;
}

/** Returns the pages that a store listing links to. */
export function buildLegalPages(): LegalPage[] {
  return LEGAL_DOCUMENT_NAMES.flatMap(name =>
    LANGUAGES.map(language => ({
      path: `docs/legal/${name}.${language}.md`,
      markdown: renderMarkdown(LEGAL_DOCUMENTS[name][language]),
    })),
  );
}
