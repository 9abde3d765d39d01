export const companyPath = (companyId, ...rest) =>
  ['companies', companyId, ...rest].join('/');
