export const FUNCTIONS_REGION = 'southamerica-east1';

/** Stamped on every Firestore document, so that a later release can tell what to migrate. */
export const DOCUMENT_FORMAT = 1;

export const LANGUAGES = ['en', 'pt-BR'];
