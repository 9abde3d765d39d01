import { companyPath } from '../company/paths.js';
import { formatPhone } from '../domain/index.js';
import { linePath } from '../lines/lineDocuments.js';

/** How a ticket names its line or fixed service; null if the company has no such thing. */
export async function serviceLabel(
  docs,
  companyId,
  { serviceType, serviceRef },
) {
  if (serviceType === 'mobile') {
    const line = await docs.get(linePath(companyId, serviceRef));
    return line && formatPhone(line.msisdn);
  }
  const company = await docs.get(companyPath(companyId));
  return (
    company?.fixedServices.find(
      each => each.id === serviceRef && each.type === serviceType,
    )?.label ?? null
  );
}
