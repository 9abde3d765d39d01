import { createSlice } from '@reduxjs/toolkit';
import { membershipsLost, userForgotten } from '../events';
import { orderStored } from './ordersSlice';

const initialState = { tickets: {} };

/** One ticket draft for each membership, kept until the server has the ticket. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { membershipId, draft } }) {
      state.tickets[membershipId] = draft;
    },
    draftDiscarded(state, { payload: membershipId }) {
      delete state.tickets[membershipId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(orderStored, (state, { payload: { intent } }) => {
        if (intent.kind === 'ticket') {
          delete state.tickets[intent.membershipId];
        }
      })
      .addCase(membershipsLost, (state, { payload: lost }) => {
        lost.forEach(({ id }) => delete state.tickets[id]);
      })
      .addCase(userForgotten, () => initialState),
});

export const { draftChanged, draftDiscarded } = draftsSlice.actions;
