import {createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'restoring' | 'signed_in' | 'signed_out'} */
    status: 'restoring',
    // Staff may skip profile setup, so they are offered it only directly after sign-in.
    isProfileSetupOffered: false,
  },
  reducers: {
    sessionRestored(state) {
      state.status = 'signed_in';
    },
    sessionStarted(state) {
      state.status = 'signed_in';
      state.isProfileSetupOffered = true;
    },
    sessionEnded(state) {
      state.status = 'signed_out';
    },
    profileSetupSkipped(state) {
      state.isProfileSetupOffered = false;
    },
  },
  selectors: {
    selectSession: state => state,
    selectIsSignedIn: state => state.status === 'signed_in',
  },
});

export const {
  profileSetupSkipped,
  sessionEnded,
  sessionRestored,
  sessionStarted,
} = sessionSlice.actions;
export const {selectIsSignedIn, selectSession} = sessionSlice.selectors;
export default sessionSlice.reducer;
