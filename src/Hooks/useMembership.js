import { createContext, useContext } from 'react';

/** Fixed for a role's whole navigator, so its screens never see another membership, or none. */
export const MembershipContext = createContext(null);

export const useMembership = () => useContext(MembershipContext);
