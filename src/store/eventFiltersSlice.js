import {createSlice} from '@reduxjs/toolkit';

const initialState = {city: '', ageGroup: null, type: null};

const eventFiltersSlice = createSlice({
  name: 'eventFilters',
  initialState,
  reducers: {
    updateEventFilters: (state, action) => ({...state, ...action.payload}),
    clearEventFilters: () => initialState,
  },
});

export const {updateEventFilters, clearEventFilters} =
  eventFiltersSlice.actions;

export function selectEventFilters(state) {
  return state.eventFilters;
}

export default eventFiltersSlice.reducer;
