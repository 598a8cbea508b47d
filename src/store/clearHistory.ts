import { createAction } from '@reduxjs/toolkit';

/** Handled by every slice that holds a trace of the rider's trips. */
export const clearHistory = createAction('history/clear');
