import { createStore } from 'zustand';

/** The number of jobs that the user is waiting for. */
export const runningJobCountStore = createStore<number>(() => 0);
