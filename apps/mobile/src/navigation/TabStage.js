/** On a phone the navigator keeps the other tabs out of the way by itself. */
export const TabStage = ({ children }) => children;
