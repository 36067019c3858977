import {createSlice} from '@reduxjs/toolkit';

const scanQueueSlice = createSlice({
  name: 'scanQueue',
  initialState: {},
  reducers: {},
});

export default scanQueueSlice.reducer;
