import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { sessionSlice, signedOut } from '../features/Auth/sessionSlice';
import { domainCheckSlice } from '../features/Domains/domainCheckSlice';
import { sendFilterSlice } from '../features/Sends/sendFilterSlice';

const slices = combineSlices(sessionSlice, domainCheckSlice, sendFilterSlice);

/** Signing out resets every slice, so that the next user finds nothing of the last. */
const reducer = (state, action) => slices(signedOut.match(action) ? undefined : state, action);

export const createStore = () => configureStore({ reducer, devTools: false });
