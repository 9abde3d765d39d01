const MAX_CLAIM_BYTES = 1000;

/** Lists as many memberships as fit; access is decided by the role and the membership's document. */
export function claimsOf(memberships) {
  const claims = {
    roles: [...new Set(memberships.map(each => each.role))],
    memberships: [],
  };
  for (const { id } of memberships) {
    if (JSON.stringify(claims).length + `,"${id}"`.length > MAX_CLAIM_BYTES) {
      break;
    }
    claims.memberships.push(id);
  }
  return claims;
}
