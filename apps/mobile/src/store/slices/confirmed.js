import { createSlice } from '@reduxjs/toolkit';

/** The loaded buckets of records that the server has. */
export const confirmed = createSlice({
  name: 'confirmed',
  initialState: {},
  reducers: {
    bucketsArrived: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { bucketsArrived } = confirmed.actions;
