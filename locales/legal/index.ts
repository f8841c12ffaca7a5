import type {Language} from '../../lib/Domain/profile';
import type {LegalDocument} from './legalDocument';
import {privacyEn} from './privacyEn';
import {privacyKo} from './privacyKo';
import {termsEn} from './termsEn';
import {termsKo} from './termsKo';

export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms'] as const;

type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

/** After a change, `npx tsx scripts/legalPages` rewrites the copies in docs/legal. */
export const LEGAL_DOCUMENTS: Record<
  LegalDocumentName,
  Record<Language, LegalDocument>
> = {
  privacy: {en: privacyEn, ko: privacyKo},
  terms: {en: termsEn, ko: termsKo},
};
