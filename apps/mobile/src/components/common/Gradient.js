import { View } from 'react-native';

/** A view whose background runs through `colors`: down, or `across` from left to right. */
export const Gradient = ({ colors, across, style, ...props }) => (
  <View
    {...props}
    style={[
      style,
      { backgroundImage: `linear-gradient(to ${across ? 'right' : 'bottom'}, ${colors})` },
    ]}
  />
);
