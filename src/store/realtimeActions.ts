import { createAction } from '@reduxjs/toolkit';

/** Dispatched when a shelter may have changed on the server, and after a reconnect. */
export const sheltersChanged = createAction('realtime/sheltersChanged');
