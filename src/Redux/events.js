import { createAction } from '@reduxjs/toolkit';

// Events that several slices answer.

/** The saved state is back in the store. */
export const launched = createAction('app/launched');

export const clockTicked = createAction('app/clockTicked');

/** Nothing of the user may remain. */
export const userForgotten = createAction('app/userForgotten');

/** Nothing of these memberships may remain. */
export const membershipsLost = createAction('app/membershipsLost');
