import {readFileSync} from 'node:fs';
import {LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS} from '../../locales/legal';
import {buildLegalPages} from '../../scripts/legalPages/buildLegalPages';

function countParagraphs({sections}) {
  return sections.map(({paragraphs}) => paragraphs.length);
}

test.each(buildLegalPages())(
  '$path equals the output of `npx tsx scripts/legalPages`',
  ({path, markdown}) => {
    expect(readFileSync(path, 'utf8')).toBe(markdown);
  },
);

test.each(LEGAL_DOCUMENT_NAMES)(
  '%s has the same structure in both languages',
  name => {
    const {en, ko} = LEGAL_DOCUMENTS[name];

    expect(countParagraphs(en)).toEqual(countParagraphs(ko));
  },
);
