import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  isOnline: boolean;
  isReconnecting: boolean;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isOnline: true,
  isReconnecting: false,
  clockOffsetMs: 0,
};

/** Smaller differences are network latency, and would make countdowns jitter. */
const CLOCK_TOLERANCE_MS = 1000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    socketStatusChanged(
      state,
      { payload: status }: PayloadAction<'connected' | 'reconnecting'>,
    ) {
      state.isReconnecting = status === 'reconnecting';
    },
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
  },
});

export const { connectivityChanged, socketStatusChanged, clockOffsetMeasured } =
  connectionSlice.actions;
