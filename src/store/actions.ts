import { createAction } from '@reduxjs/toolkit';

/** Storage has been wiped. Each slice that holds user data returns to its initial state. */
export const userDataDeleted = createAction('app/userDataDeleted');
