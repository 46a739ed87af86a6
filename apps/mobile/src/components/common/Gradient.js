import { LinearGradient } from 'expo-linear-gradient';

const ACROSS = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

/** Runs down, or `across` from left to right. */
export const Gradient = ({ across, ...props }) => (
  <LinearGradient {...(across && ACROSS)} {...props} />
);
