/** Removes the listener or timer whose registration returned it. */
export type Unsubscribe = () => void;
