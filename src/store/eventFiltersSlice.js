import {createSlice} from '@reduxjs/toolkit';

const eventFiltersSlice = createSlice({
  name: 'eventFilters',
  initialState: {},
  reducers: {},
});

export default eventFiltersSlice.reducer;
