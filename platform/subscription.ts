/** Removes the listener or cancels the timer that returned it. Calling it again does nothing. */
export type Unsubscribe = () => void;
