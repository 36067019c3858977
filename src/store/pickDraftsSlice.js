import {createSlice} from '@reduxjs/toolkit';

const pickDraftsSlice = createSlice({
  name: 'pickDrafts',
  initialState: {},
  reducers: {},
});

export default pickDraftsSlice.reducer;
